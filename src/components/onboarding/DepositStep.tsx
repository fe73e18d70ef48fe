import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import { useDepositStep } from '../../hooks/onboarding/useDepositStep';
import { CommandButton } from '../common/CommandButton';
import { HeroCard } from '../common/HeroCard';
import { Notice } from '../common/Notice';
import { AmountField } from '../form/AmountField';
import { StepScreen, type StepProps } from './StepScreen';

export function DepositStep({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { payment, submitting, submit } = useDepositStep(applying);
  const deposit = applying.remote.data?.deposit;

  if (deposit?.status === 'authorized') {
    return (
      <StepScreen
        applying={applying}
        step="deposit"
        footer={
          <CommandButton
            command={submitting}
            label={t('onboarding.deposit.submit')}
            onPress={submit}
          />
        }
      >
        <HeroCard
          icon={CircleCheck}
          tone="success"
          title={t('onboarding.deposit.authorized', {
            amount: format.euros(deposit.amountCents),
          })}
          message={t('onboarding.deposit.takenLater')}
        />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      applying={applying}
      step="deposit"
      intro={t('onboarding.deposit.intro')}
      footer={
        <>
          <CommandButton
            command={payment.command}
            label={t('onboarding.deposit.pay')}
            icon={CreditCard}
            onPress={payment.submit}
          />
          <CommandButton
            command={submitting}
            label={t('onboarding.deposit.skip')}
            variant="secondary"
            onPress={submit}
          />
        </>
      }
    >
      <AmountField
        control={payment.form.control}
        name="amount"
        label={t('onboarding.deposit.amount')}
        hint={t('onboarding.deposit.range', {
          min: format.euros(TERMS.depositMinCents),
          max: format.euros(TERMS.depositMaxCents),
        })}
      />
      {deposit?.status === 'started' && (
        <Notice message={t('onboarding.deposit.started')} />
      )}
      {deposit?.status === 'declined' && (
        <Notice tone="danger" message={t('onboarding.deposit.declined')} />
      )}
    </StepScreen>
  );
}
