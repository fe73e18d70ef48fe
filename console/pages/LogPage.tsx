import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { RemoteView } from '../../src/components/common/RemoteView';
import { useFormat } from '../../src/hooks/common/useFormat';
import { RefreshButton } from '../components/common/RefreshButton';
import { Table } from '../components/common/Table';
import { Blank } from '../components/frame/Blank';
import { Pane } from '../components/frame/Pane';
import { useStaffLog } from '../hooks/useStaff';
import { useWords } from '../hooks/useWords';

export function LogPage(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const log = useStaffLog();
  return (
    <Pane
      title={t('sections.log')}
      caption={t('log.caption')}
      focused
      actions={<RefreshButton remote={log} />}
    >
      <RemoteView remote={log}>
        {entries =>
          entries.length === 0 ? (
            <Blank icon={ScrollText} tone="neutral" title={t('log.empty')} />
          ) : (
            <Table
              label={t('sections.log')}
              columns={[
                { title: t('log.when') },
                { title: t('log.who') },
                { title: t('log.what') },
                { title: t('log.subject') },
              ]}
              rows={entries.map(entry => ({
                key: entry.id,
                cells: [
                  format.instant(entry.at),
                  entry.staffName,
                  t(`log.actions.${entry.action}`),
                  entry.subjectName ?? '–',
                ],
              }))}
            />
          )
        }
      </RemoteView>
      {log.hasMore && (
        <Button
          label={t('translation:common.loadMore')}
          variant="secondary"
          busy={log.loadingMore}
          onPress={log.loadMore}
        />
      )}
    </Pane>
  );
}
