import type { ReactNode } from 'react';
import type { StaffMember } from '@galet/contract/api';
import { GuardedButton } from '../../../src/components/common/GuardedButton';
import { Pill } from '../../../src/components/common/Pill';
import { useSession } from '../../../src/hooks/session/useSession';
import { useMemberRemoval } from '../../hooks/useStaff';
import { useWords } from '../../hooks/useWords';
import { Table } from '../common/Table';

function RemoveButton({ id, name }: StaffMember): ReactNode {
  const t = useWords();
  return (
    <GuardedButton
      label={t('remove')}
      accessibilityLabel={t('removeNamed', { name })}
      compact
      question={t('team.removeQuestion', { name })}
      consequence={t('team.removeConsequence')}
      command={useMemberRemoval()}
      request={{ params: { id } }}
    />
  );
}

export function MemberTable({ items }: { items: StaffMember[] }): ReactNode {
  const t = useWords();
  const { userId } = useSession();
  return (
    <Table
      label={t('sections.team')}
      columns={[
        { title: t('person.name'), share: 2 },
        { title: t('team.role') },
        { title: t('team.standing') },
        { title: t('action'), justify: 'center' },
      ]}
      rows={items.map(member => ({
        key: member.id,
        cells: [
          member.name,
          t(`roles.${member.role}.name`),
          <Pill
            label={t(`team.status.${member.status}`)}
            tone={member.status === 'active' ? 'success' : 'warning'}
          />,
          member.id === userId ? t('team.you') : <RemoveButton {...member} />,
        ],
      }))}
    />
  );
}
