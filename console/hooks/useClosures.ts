import { object } from 'yup';
import type { Closure, List } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useCommand, type Command } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import { useAppForm } from '../../src/hooks/form/useAppForm';
import {
  useSubmission,
  type Submission,
} from '../../src/hooks/form/useSubmission';
import { parseDay } from '../../src/utils/days';
import { requiredText, textRule } from '../../src/utils/validation';
import { addClosure, listClosures, removeClosure } from '../services/desk';
import { useWords } from './useWords';

export function useClosures(): Remote<List<Closure>> {
  return useRemote(listClosures, {});
}

export function useClosureRemoval(): Command<'DELETE /staff/closures/:day'> {
  const t = useWords();
  return useCommand(removeClosure, { success: t('closures.removed') });
}

export function useNewClosure(): Submission<Closure> {
  const t = useWords();
  const form = useAppForm({
    schema: object({
      day: textRule(typed => !parseDay(typed) && t('closures.badDay')),
      reason: requiredText(TERMS.labelMaxLength),
    }),
    defaultValues: { day: '', reason: '' },
  });
  return useSubmission(form, addClosure, {
    success: t('closures.added'),
    request: ({ day, reason }) => ({
      body: { day: parseDay(day) ?? day, reason },
    }),
    onDone: () => form.reset(),
  });
}
