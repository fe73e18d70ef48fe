import type { ReactNode } from 'react';
import { CommandButton } from '../../../src/components/common/CommandButton';
import { TextField } from '../../../src/components/form/TextField';
import { useNewClosure } from '../../hooks/useClosures';
import { useWords } from '../../hooks/useWords';
import { Pane } from '../frame/Pane';

export function NewClosurePane(): ReactNode {
  const t = useWords();
  const { form, command, submit } = useNewClosure();
  return (
    <Pane place="end" title={t('closures.new')}>
      <TextField
        control={form.control}
        name="day"
        label={t('day')}
        placeholder={t('translation:identity.birthDatePattern')}
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('closures.reason')}
        hint={t('closures.reasonHint')}
        autoComplete="off"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <CommandButton
        command={command}
        label={t('closures.add')}
        onPress={submit}
      />
    </Pane>
  );
}
