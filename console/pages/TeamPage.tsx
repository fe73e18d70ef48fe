import type { ReactNode } from 'react';
import { RemoteView } from '../../src/components/common/RemoteView';
import { Pane } from '../components/frame/Pane';
import { InvitePane } from '../components/team/InvitePane';
import { MemberTable } from '../components/team/MemberTable';
import { useMembers } from '../hooks/useStaff';
import { useWords } from '../hooks/useWords';

export function TeamPage(): ReactNode {
  const t = useWords();
  const members = useMembers();
  return (
    <>
      <Pane title={t('sections.team')} caption={t('team.caption')} focused>
        <RemoteView remote={members}>
          {({ items }) => <MemberTable items={items} />}
        </RemoteView>
      </Pane>
      <InvitePane />
    </>
  );
}
