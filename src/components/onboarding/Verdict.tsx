import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useApproval } from '../../hooks/onboarding/useApproval';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { HeroCard } from '../common/HeroCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Screen } from '../common/Screen';
import { TierCard } from '../common/TierCard';
import type { StepProps } from './StepScreen';

function Pending({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('onboarding.title')} remote={applying.remote}>
      <HeroCard
        icon={Hourglass}
        tone="warning"
        title={t('onboarding.pending.title')}
        message={t('onboarding.pending.message')}
      />
      <RowGroup>
        <ListRow
          icon={Check}
          tone="success"
          title={t('onboarding.pending.sent')}
        />
        <ListRow
          icon={IdCard}
          tone="warning"
          title={t('onboarding.pending.check')}
          aside={<Pill label={t('onboarding.pending.status')} tone="warning" />}
        />
        <ListRow
          icon={CreditCard}
          tone="neutral"
          title={t('onboarding.pending.account')}
        />
      </RowGroup>
    </Screen>
  );
}

function Approved({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const signIn = useApproval(applying);
  const plan = applying.remote.data?.plan;
  return (
    <Screen
      title={t('onboarding.title')}
      footer={
        <Button
          label={t('welcome.signIn')}
          icon={Fingerprint}
          busy={signIn.busy}
          disabled={signIn.offline}
          onPress={signIn.run}
        />
      }
    >
      <HeroCard
        icon={CircleCheck}
        tone="success"
        title={t('onboarding.approved.title')}
        message={t('onboarding.approved.message')}
      />
      {signIn.refusal ? (
        <Notice tone="danger" message={signIn.refusal} />
      ) : null}
      {plan && <TierCard plan={plan} />}
    </Screen>
  );
}

function Refused({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function leave(): void {
    navigation.goBack();
    void applying.setToken(null);
  }
  return (
    <Screen
      title={t('onboarding.title')}
      onBack={leave}
      footer={<Button label={t('common.close')} onPress={leave} />}
    >
      <HeroCard
        icon={CircleX}
        tone="danger"
        title={t('onboarding.refused.title')}
        message={t('onboarding.refused.message')}
      />
    </Screen>
  );
}

export function Verdict({ applying }: StepProps): ReactNode {
  switch (applying.remote.data?.kycStatus) {
    case 'approved':
      return <Approved applying={applying} />;
    case 'rejected':
      return <Refused applying={applying} />;
    default:
      return <Pending applying={applying} />;
  }
}
