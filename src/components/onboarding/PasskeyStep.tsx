import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasskeyStep } from '../../hooks/onboarding/usePasskeyStep';
import { RowGroup } from '../common/Card';
import { CommandButton } from '../common/CommandButton';
import { HeroCard } from '../common/HeroCard';
import { ListRow } from '../common/ListRow';
import { StepScreen, type StepProps } from './StepScreen';

export function PasskeyStep({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const creation = usePasskeyStep(applying);
  return (
    <StepScreen
      applying={applying}
      step="passkey"
      footer={
        <CommandButton
          command={creation}
          label={t('onboarding.passkey.create')}
          icon={Fingerprint}
          onPress={creation.create}
        />
      }
    >
      <HeroCard
        icon={Fingerprint}
        title={t('onboarding.passkey.heading')}
        message={t('onboarding.passkey.message')}
      />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('onboarding.passkey.safeTitle')}
          caption={t('onboarding.passkey.safeCaption')}
        />
        <ListRow
          icon={ScanFace}
          tone="violet"
          title={t('onboarding.passkey.privateTitle')}
          caption={t('onboarding.passkey.privateCaption')}
        />
      </RowGroup>
    </StepScreen>
  );
}
