import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useIdentityPhotos } from '../../hooks/onboarding/useIdentityPhotos';
import type { Recovering } from '../../hooks/recovery/useRecovery';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';
import { HeroCard } from '../common/HeroCard';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { PhotoSlots } from '../onboarding/PhotoSlots';
import { StartAgain } from './StartAgain';

interface Props {
  recovering: Recovering;
}

export function PhotosStage({ recovering }: Props): ReactNode {
  const { t } = useTranslation();
  const capture = useIdentityPhotos('recovery');
  const reason = recovering.remote.data?.reviewReason;
  return (
    <Screen
      title={t('onboarding.documents.title')}
      footer={
        <CommandButton
          command={capture.upload}
          label={t('photos.send')}
          disabled={!capture.ready}
          onPress={capture.send}
        />
      }
    >
      <Text color="secondary">{t('onboarding.documents.intro')}</Text>
      <PhotoSlots capture={capture} reviewReason={reason} />
      <StartAgain onConfirm={() => recovering.setToken(null)} />
    </Screen>
  );
}

export function ReviewStage({ recovering }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('onboarding.pending.title'));
  return (
    <Screen title={t('recovery.title')} remote={recovering.remote}>
      <HeroCard
        icon={Hourglass}
        tone="warning"
        title={t('onboarding.pending.title')}
        message={t('onboarding.pending.message')}
      />
      <StartAgain onConfirm={() => recovering.setToken(null)} />
    </Screen>
  );
}

export function RefusedStage({ recovering }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('recovery.refusedTitle'));
  return (
    <Screen
      title={t('recovery.title')}
      footer={
        <Button
          label={t('recovery.startAgain')}
          onPress={() => recovering.setToken(null)}
        />
      }
    >
      <HeroCard
        icon={CircleAlert}
        tone="danger"
        title={t('recovery.refusedTitle')}
        message={t('recovery.refusedMessage')}
      />
    </Screen>
  );
}

export function PasskeyStage({ recovering: { newPasskey } }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('recovery.approvedTitle'));
  return (
    <Screen
      title={t('recovery.title')}
      footer={
        <CommandButton
          command={newPasskey}
          label={t('onboarding.passkey.create')}
          icon={Fingerprint}
          onPress={newPasskey.create}
        />
      }
    >
      <HeroCard
        icon={ShieldCheck}
        tone="success"
        title={t('recovery.approvedTitle')}
        message={t('recovery.approvedMessage')}
      />
      <Notice
        icon={Hourglass}
        title={t('recovery.holdTitle', { hours: TERMS.recoveryHoldHours })}
        message={t('recovery.holdMessage')}
      />
    </Screen>
  );
}
