import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactNode } from 'react';
import { Blank } from '../components/frame/Blank';
import { QueueAndItem } from '../components/frame/Panes';
import { ReviewPane } from '../components/reviews/ReviewPane';
import { ReviewQueuePane } from '../components/reviews/ReviewQueuePane';
import { useReviewQueue } from '../hooks/useReviews';
import { useWords } from '../hooks/useWords';

export function ReviewsPage(): ReactNode {
  const t = useWords();
  const queue = useReviewQueue();
  const [openId, setOpenId] = useState<string>();
  // Decided here or by a colleague, a review leaves the queue, and so the screen.
  const open = queue.data?.items.find(({ id }) => id === openId);

  return (
    <QueueAndItem
      queue={
        <ReviewQueuePane queue={queue} openId={open?.id} onOpen={setOpenId} />
      }
      blank={
        <Blank
          icon={ScanFace}
          title={t('reviews.pick.title')}
          message={t('reviews.pick.message')}
        />
      }
    >
      {open && (
        <ReviewPane
          key={open.id}
          line={open}
          onLeave={() => setOpenId(undefined)}
        />
      )}
    </QueueAndItem>
  );
}
