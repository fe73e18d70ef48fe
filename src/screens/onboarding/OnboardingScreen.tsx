import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteStandIn } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { ConsentStep } from '../../components/onboarding/ConsentStep';
import { DepositStep } from '../../components/onboarding/DepositStep';
import { DocumentsStep } from '../../components/onboarding/DocumentsStep';
import { IdentityStep } from '../../components/onboarding/IdentityStep';
import { PasskeyStep } from '../../components/onboarding/PasskeyStep';
import { PhoneStep } from '../../components/onboarding/PhoneStep';
import { TierStep } from '../../components/onboarding/TierStep';
import { Verdict } from '../../components/onboarding/Verdict';
import { useApplication } from '../../hooks/onboarding/useApplication';
import type { ScreenProps } from '../../navigation/types';

const LATER_STEPS = {
  identity: IdentityStep,
  phone: PhoneStep,
  documents: DocumentsStep,
  consent: ConsentStep,
  passkey: PasskeyStep,
  deposit: DepositStep,
  submitted: Verdict,
};

export function OnboardingScreen({
  route,
}: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const applying = useApplication();

  if (!applying.step) {
    return (
      <Screen title={t('onboarding.title')}>
        <RemoteStandIn remote={applying.remote} />
      </Screen>
    );
  }
  if (applying.step === 'plan') {
    return <TierStep applying={applying} wanted={route.params?.plan} />;
  }
  const Step = LATER_STEPS[applying.step];
  return <Step applying={applying} />;
}
