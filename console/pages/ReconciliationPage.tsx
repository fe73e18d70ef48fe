import type { ReactNode } from 'react';
import { RemoteView } from '../../src/components/common/RemoteView';
import { Section } from '../../src/components/common/Section';
import { RefreshButton } from '../components/common/RefreshButton';
import { Pane } from '../components/frame/Pane';
import { Differences } from '../components/reconciliation/Differences';
import { StuckTransfers } from '../components/reconciliation/StuckTransfers';
import { useReconciliation } from '../hooks/useStaff';
import { useWords } from '../hooks/useWords';

export function ReconciliationPage(): ReactNode {
  const t = useWords();
  const remote = useReconciliation();
  return (
    <Pane
      title={t('sections.reconciliation')}
      caption={t('reconciliation.caption')}
      focused
      actions={<RefreshButton remote={remote} />}
    >
      <RemoteView remote={remote}>
        {report => (
          <>
            <Section title={t('reconciliation.differences')}>
              <Differences {...report} />
            </Section>
            <Section title={t('reconciliation.stuck')}>
              <StuckTransfers {...report} />
            </Section>
          </>
        )}
      </RemoteView>
    </Pane>
  );
}
