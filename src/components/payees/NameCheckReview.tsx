import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { Review } from '../../hooks/data/useReview';
import type { AddingPayee } from '../../hooks/payees/useNewPayee';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';
import { HeroCard } from '../common/HeroCard';
import { ReviewButton, ReviewSummary } from '../common/ReviewSummary';
import { Screen } from '../common/Screen';
import { NAME_CHECK_LOOKS } from './nameCheckLooks';

interface Props {
  adding: AddingPayee;
  review: Review;
}

/** The name check comes as the warning that bears its result's name; a match has none. */
export function NameCheckReview({ adding, review }: Props): ReactNode {
  const { t } = useTranslation();
  const { request } = review;
  const doubt = request.warnings.find(({ code }) => code in NAME_CHECK_LOOKS);
  const warnings = request.warnings.filter(warning => warning !== doubt);
  const result = (doubt?.code ?? 'match') as keyof typeof NAME_CHECK_LOOKS;
  const message = doubt?.message ?? t('payees.matchMessage');
  const hasSaferWay = result === 'close_match' || result === 'no_match';
  useAnnouncement(message);

  return (
    <Screen
      title={request.message}
      onBack={review.decline}
      footer={
        <ReviewButton
          command={adding.command}
          variant={hasSaferWay ? 'secondary' : 'primary'}
        />
      }
    >
      <HeroCard
        {...NAME_CHECK_LOOKS[result]}
        title={t(`payees.check.${result}`)}
        message={message}
      >
        {result === 'close_match' && (
          <CommandButton
            command={adding.lookup}
            label={t('payees.useName')}

            disabled={adding.command.busy}
            onPress={adding.takeHolderName}
          />
        )}
        {result === 'no_match' && (
          <Button
            label={t('payees.correct')}

            onPress={review.decline}
          />
        )}
      </HeroCard>
      <ReviewSummary request={{ ...request, warnings }} />
    </Screen>
  );
}
