import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { StaffRole } from '@galet/contract/api';
import { Button } from '../../../src/components/common/Button';
import { CommandButton } from '../../../src/components/common/CommandButton';
import { Input } from '../../../src/components/common/Input';
import { Notice } from '../../../src/components/common/Notice';
import { SegmentedField } from '../../../src/components/form/SegmentedField';
import { TextField } from '../../../src/components/form/TextField';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { copyText } from '../../../src/utils/clipboard';
import { useInviting } from '../../hooks/useStaff';
import { useWords } from '../../hooks/useWords';
import { Pane } from '../frame/Pane';

const ROLES: StaffRole[] = ['agent', 'reviewer', 'supervisor'];

export function InvitePane(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { form, command, submit, sent } = useInviting();
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <Pane place="end" title={t('team.invite')}>
      <TextField
        control={form.control}
        name="name"
        label={t('person.name')}
        autoComplete="off"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <SegmentedField
        control={form.control}
        name="role"
        label={t('team.role')}
        hint={t(`roles.${role}.can`)}
        choices={ROLES.map(value => ({
          value,
          label: t(`roles.${value}.name`),
        }))}
      />
      <CommandButton
        command={command}
        label={t('team.create')}
        onPress={submit}
      />
      {sent && (
        <Notice
          key={sent.url}
          tone="success"
          title={t('team.sent.title', { name: sent.name })}
          message={t('team.sent.message', {
            until: format.instant(sent.expiresAt),
          })}
        >
          <Input
            label={t('team.sent.link')}
            value={sent.url}
            readOnly
            autoFocus
            selectTextOnFocus
          />
          <Button
            label={t('team.sent.copy')}
            icon={Copy}
            variant="secondary"
            compact
            onPress={() => copyText(sent.url, t('team.sent.copied'))}
          />
        </Notice>
      )}
    </Pane>
  );
}
