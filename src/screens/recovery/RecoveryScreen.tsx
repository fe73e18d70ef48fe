import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteStandIn } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import {
  PasskeyStage,
  PhotosStage,
  RefusedStage,
  ReviewStage,
} from '../../components/recovery/RecoveryStages';
import { RecoveryStart } from '../../components/recovery/RecoveryStart';
import { useRecovery } from '../../hooks/recovery/useRecovery';

const STAGES = {
  documents: PhotosStage,
  review: ReviewStage,
  refused: RefusedStage,
  approved: PasskeyStage,
};

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const recovering = useRecovery();
  const { isStarted, remote } = recovering;

  if (isStarted === false) {
    return <RecoveryStart onClaimed={recovering.setToken} />;
  }
  if (!remote.data) {
    return (
      <Screen title={t('recovery.title')}>
        <RemoteStandIn remote={remote} skeleton={{ blocks: [200], rows: 2 }} />
      </Screen>
    );
  }
  const Stage = STAGES[remote.data.status];
  return <Stage recovering={recovering} />;
}
