import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { CommandState } from '../../hooks/data/useCommand';
import type { Review } from '../../hooks/data/useReview';
import { HeroCard } from '../common/HeroCard';
import { Notice } from '../common/Notice';
import { ReviewButton, ReviewSummary } from '../common/ReviewSummary';
import { Screen } from '../common/Screen';

interface Props {
  command: CommandState;
  review: Review;
}

export function TransferReview({ command, review }: Props): ReactNode {
  const { t } = useTranslation();
  const { request } = review;
  const summary = [request, ...request.warnings].map(({ message }) => message);
  useAnnouncement(
    command.unanswered ? t('transfer.unanswered.message') : summary.join('. '),
  );
  return (
    <Screen
      title={t('transfer.review')}
      onBack={review.decline}
      footer={<ReviewButton command={command} />}
    >
      {command.unanswered && (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={t('transfer.unanswered.title')}
          message={t('transfer.unanswered.message')}
        />
      )}
      <HeroCard icon={ArrowUpRight} title={request.message} />
      <ReviewSummary request={request} />
    </Screen>
  );
}
