import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { RemoteView } from '../../src/components/common/RemoteView';
import { ClosureTable } from '../components/closures/ClosureTable';
import { NewClosurePane } from '../components/closures/NewClosurePane';
import { Blank } from '../components/frame/Blank';
import { Pane } from '../components/frame/Pane';
import { useClosures } from '../hooks/useClosures';
import { useWords } from '../hooks/useWords';

export function ClosuresPage(): ReactNode {
  const t = useWords();
  const closures = useClosures();
  return (
    <>
      <Pane
        title={t('sections.closures')}
        caption={t('closures.caption')}
        focused
      >
        <RemoteView remote={closures}>
          {({ items }) =>
            items.length === 0 ? (
              <Blank
                icon={CalendarCheck}
                title={t('closures.empty.title')}
                message={t('closures.empty.message')}
              />
            ) : (
              <ClosureTable items={items} />
            )
          }
        </RemoteView>
      </Pane>
      <NewClosurePane />
    </>
  );
}
