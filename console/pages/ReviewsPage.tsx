import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactNode } from 'react';
import { HeroCard } from '../../src/components/common/HeroCard';
import { Column } from '../../src/components/common/Layout';
import { RemoteView } from '../../src/components/common/RemoteView';
import { QueueRow } from '../components/common/QueueRow';
import { Blank } from '../components/frame/Blank';
import { Pane } from '../components/frame/Pane';
import { ReviewPane } from '../components/reviews/ReviewPane';
import { useReviewQueue } from '../hooks/useReviews';
import { useWords } from '../hooks/useWords';

export function ReviewsPage(): ReactNode {
  const t = useWords();
  const queue = useReviewQueue();
  const [openId, setOpenId] = useState<string>();
  // Decided here or by a colleague, a review leaves the queue, and so the screen.
  const open = queue.data?.items.find(({ id }) => id === openId);

  return (
    <>
      <Pane
        place="start"
        title={t('reviews.queue')}
        caption={t('wait.longestFirst')}
        focused={!open}
      >
        <RemoteView remote={queue}>
          {({ items }) => (
            <Column gap="sm">
              {items.map(({ id, name, kind, waitingMinutes }) => (
                <QueueRow
                  key={id}
                  name={name}
                  caption={t(`reviews.kinds.${kind}`)}
                  waitingMinutes={waitingMinutes}
                  selected={id === openId}
                  onPress={() => setOpenId(id)}
                />
              ))}
              {items.length === 0 && (
                <HeroCard
                  icon={CircleCheck}
                  tone="success"
                  title={t('reviews.empty.title')}
                  message={t('reviews.empty.message')}
                />
              )}
            </Column>
          )}
        </RemoteView>
      </Pane>
      {open ? (
        <ReviewPane key={open.id} line={open} />
      ) : (
        <Blank
          icon={ScanFace}
          title={t('reviews.pick.title')}
          message={t('reviews.pick.message')}
        />
      )}
    </>
  );
}
