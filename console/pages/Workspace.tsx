import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StaffMember } from '@galet/contract/api';
import { FreshnessBanner } from '../../src/components/common/FreshnessBanner';
import { RemoteStandIn } from '../../src/components/common/RemoteView';
import { useLiveUpdates } from '../../src/hooks/data/useLiveUpdates';
import { useIdleExpiry } from '../../src/hooks/session/useIdleExpiry';
import { colors } from '../../src/theme/tokens';
import { Doorway } from '../components/frame/Doorway';
import { Panes } from '../components/frame/Panes';
import { TopBar } from '../components/frame/TopBar';
import { useDeskActivity } from '../hooks/useDeskActivity';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { useSections, type SectionName } from '../hooks/useSections';
import { useMe } from '../hooks/useStaff';
import { useWaitingTimes } from '../hooks/useWaitingTimes';
import { useWords } from '../hooks/useWords';
import { ClosuresPage } from './ClosuresPage';
import { DeskPage } from './DeskPage';
import { LogPage } from './LogPage';
import { ReconciliationPage } from './ReconciliationPage';
import { ReviewsPage } from './ReviewsPage';
import { TeamPage } from './TeamPage';

const PAGES: Record<SectionName, ComponentType> = {
  desk: DeskPage,
  reviews: ReviewsPage,
  team: TeamPage,
  log: LogPage,
  closures: ClosuresPage,
  reconciliation: ReconciliationPage,
};

function Sections({ me }: { me: StaffMember }): ReactNode {
  const t = useWords();
  const sections = useSections(me.role);
  const { current } = sections;
  const Page = PAGES[current];
  const waiting = sections.waiting[current];
  const name = t(`sections.${current}`);
  useDocumentTitle(waiting ? `(${waiting}) ${name}` : name);

  return (
    <>
      <TopBar me={me} sections={sections} />
      <View role="main" style={styles.main}>
        <FreshnessBanner />
        <Panes>
          <Page />
        </Panes>
      </View>
    </>
  );
}

/** All that a signed-in member of staff sees. */
export function Workspace(): ReactNode {
  const me = useMe();
  useLiveUpdates('session');
  useWaitingTimes();
  useDeskActivity();
  useIdleExpiry();

  return me.data ? (
    <Sections me={me.data} />
  ) : (
    <Doorway>
      <RemoteStandIn remote={me} skeleton={{ blocks: [240], rows: 0 }} />
    </Doorway>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, backgroundColor: colors.page },
});
