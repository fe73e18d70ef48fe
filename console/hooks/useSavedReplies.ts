import { object } from 'yup';
import type { List, SavedReply } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useCommand, type Command } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import { useAppForm } from '../../src/hooks/form/useAppForm';
import {
  useSubmission,
  type Submission,
} from '../../src/hooks/form/useSubmission';
import { requiredText } from '../../src/utils/validation';
import {
  addSavedReply,
  listSavedReplies,
  removeSavedReply,
} from '../services/desk';
import { useWords } from './useWords';

export type ReplyText = Pick<SavedReply, 'language' | 'text'>;

const NEW_REPLY = object({
  title: requiredText(TERMS.nameMaxLength),
  text: requiredText(TERMS.messageMaxLength),
});

export function useSavedReplies(): Remote<List<SavedReply>> {
  return useRemote(listSavedReplies, {});
}

export function useReplyRemoval(): Command<'DELETE /staff/saved-replies/:id'> {
  const t = useWords();
  return useCommand(removeSavedReply, { success: t('replies.removed') });
}

export function useNewReply(
  start: ReplyText,
  onSaved: (reply: SavedReply) => void,
): Submission<Omit<SavedReply, 'id'>> {
  const t = useWords();
  const form = useAppForm({
    schema: NEW_REPLY,
    defaultValues: { title: '', ...start },
  });
  return useSubmission(form, addSavedReply, {
    success: t('replies.added'),
    request: body => ({ body }),
    onDone: onSaved,
  });
}
