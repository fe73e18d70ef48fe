import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import type { Decision, RetakeReason, Review } from '@galet/contract/api';
import type { ButtonProps } from '../../../src/components/common/Button';
import { ChoiceList } from '../../../src/components/common/ChoiceList';
import { GuardedButton } from '../../../src/components/common/GuardedButton';
import { Row } from '../../../src/components/common/Layout';
import { useDecision } from '../../hooks/useReviews';
import { useWords } from '../../hooks/useWords';

interface Props {
  review: Review;
  /** The account that a recovery would open. */
  customerId: string | undefined;
}

interface VerdictProps extends Pick<
  ButtonProps,
  'variant' | 'icon' | 'disabled'
> {
  review: Review;
  decision: Decision;
  children?: ReactNode;
}

const REASONS: RetakeReason[] = [
  'unreadable',
  'cropped',
  'expired',
  'selfie_unclear',
  'details_differ',
];

function Verdict({ review, decision, ...button }: VerdictProps): ReactNode {
  const t = useWords();
  const { id, name, kind } = review;
  const words = `verdicts.${decision.outcome}` as const;
  return (
    <GuardedButton
      {...button}
      label={t(`${words}.label`)}
      compact
      question={t(`${words}.question`, { name })}
      consequence={t(`${words}.${kind}`)}
      command={useDecision(t(`${words}.done`, { name }))}
      request={{
        params: { id },
        body: { ...decision, submittedAt: review.submittedAt },
      }}
    />
  );
}

export function Verdicts({ review, customerId }: Props): ReactNode {
  const t = useWords();
  const [reason, setReason] = useState<RetakeReason>('unreadable');
  return (
    <Row gap="sm" wrap>
      <Verdict
        review={review}
        decision={{ outcome: 'approve', customerId }}
        variant="primary"
        icon={Check}
        disabled={review.kind === 'recovery' && !customerId}
      />
      <Verdict
        review={review}
        decision={{ outcome: 'ask_again', reason }}
        variant="secondary"
        icon={RotateCcw}
      >
        <ChoiceList
          label={t('reviews.reason')}
          choices={REASONS.map(value => ({
            value,
            label: t(`reviews.reasons.${value}`),
          }))}
          value={reason}
          onChange={setReason}
        />
      </Verdict>
      <Verdict review={review} decision={{ outcome: 'refuse' }} />
    </Row>
  );
}
