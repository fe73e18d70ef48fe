import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedReply } from '@galet/contract/api';
import { FormSheet } from '../../../src/components/form/FormSheet';
import { SegmentedField } from '../../../src/components/form/SegmentedField';
import { TextField } from '../../../src/components/form/TextField';
import { sizes } from '../../../src/theme/tokens';
import { useLanguageChoices } from '../../hooks/useLanguageChoices';
import { useNewReply, type ReplyText } from '../../hooks/useSavedReplies';
import { useWords } from '../../hooks/useWords';

interface Props {
  start: ReplyText;
  onSaved(reply: SavedReply): void;
  onClose(): void;
}

export function NewReplySheet({ start, onSaved, onClose }: Props): ReactNode {
  const t = useWords();
  const languages = useLanguageChoices();
  const adding = useNewReply(start, reply => {
    onSaved(reply);
    onClose();
  });
  return (
    <FormSheet title={t('replies.new')} onClose={onClose} submission={adding}>
      <TextField
        control={adding.form.control}
        name="title"
        label={t('replies.name')}
      />
      <TextField
        control={adding.form.control}
        name="text"
        label={t('replies.text')}
        hint={t('replies.shared')}
        multiline
        style={styles.text}
      />
      <SegmentedField
        control={adding.form.control}
        name="language"
        label={t('translation:profile.language')}
        choices={languages}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 3 * sizes.input } });
