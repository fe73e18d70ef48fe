import { useState, type ReactNode } from 'react';
import type { ReviewSummary } from '@galet/contract/api';
import { RemoteView } from '../../../src/components/common/RemoteView';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { useIdentityReview } from '../../hooks/useReviews';
import { useWords } from '../../hooks/useWords';
import { Pane } from '../frame/Pane';
import { Comparison } from './Comparison';
import { DeclaredIdentity } from './DeclaredIdentity';
import { PhotoPair } from './PhotoPair';
import { Verdicts } from './Verdicts';

interface Props {
  line: ReviewSummary;
  onLeave(): void;
}

export function ReviewPane({ line, onLeave }: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const remote = useIdentityReview(line.id);
  const [chosenId, setChosenId] = useState<string>();
  const candidates = remote.data?.candidates ?? [];
  const customerId = candidates.length === 1 ? candidates[0]?.id : chosenId;
  return (
    <Pane
      title={line.name}
      caption={`${t(`reviews.kinds.${line.kind}`)} · ${format.instant(line.submittedAt)}`}
      focused
      onBack={onLeave}
      footer={
        remote.data && <Verdicts review={remote.data} customerId={customerId} />
      }
    >
      <RemoteView remote={remote} skeleton={{ blocks: [320], rows: 2 }}>
        {review =>
          review.kind === 'recovery' ? (
            <Comparison
              review={review}
              chosenId={customerId}
              onChoose={setChosenId}
            />
          ) : (
            <>
              <PhotoPair photos={review.photos} />
              <DeclaredIdentity review={review} />
            </>
          )
        }
      </RemoteView>
    </Pane>
  );
}
