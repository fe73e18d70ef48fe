import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChosenCard } from '../../components/cards/ChosenCard';
import { PaymentQuestionForm } from '../../components/cards/PaymentQuestionForm';
import { Screen } from '../../components/common/Screen';
import { useCardChoice } from '../../hooks/cards/useCards';
import type { ScreenProps } from '../../navigation/types';

export function PaymentCheckScreen({
  route,
}: ScreenProps<'PaymentCheck'>): ReactNode {
  const { t } = useTranslation();
  const choice = useCardChoice(route.params?.cardId);
  return (
    <Screen title={t('paymentCheck.title')} remote={choice.cards}>
      <ChosenCard choice={choice} skeleton={{ blocks: [250], rows: 0 }}>
        {card => <PaymentQuestionForm cardId={card.id} />}
      </ChosenCard>
    </Screen>
  );
}
