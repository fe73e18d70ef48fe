import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/data/useOffline';
import type { Remote } from '../../hooks/data/useRemote';
import { Button } from './Button';
import { HeroCard } from './HeroCard';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface StandInProps {
  remote: Remote<unknown>;
  skeleton?: SkeletonProps;
}

/** What shows while there is no data: a skeleton, the error with its retry, or offline. */
export function RemoteStandIn({ remote, skeleton }: StandInProps): ReactNode {
  const { t } = useTranslation();
  const { failure } = remote;
  if (useOffline()) {
    return (
      <HeroCard
        icon={WifiOff}
        tone="neutral"
        title={t('state.offlineTitle')}
        message={t('state.offlineMessage')}
      />
    );
  }
  if (!failure || failure.kind === 'abandoned') {
    return <Skeleton {...skeleton} />;
  }
  return (
    <HeroCard
      icon={CircleAlert}
      tone="danger"
      title={t('state.errorTitle')}
      message={
        failure.kind === 'refused'
          ? failure.refusal.message
          : t('state.errorMessage')
      }
    >
      <Button
        label={t('common.retry')}
        variant="secondary"
        onPress={remote.refresh}
      />
    </HeroCard>
  );
}

interface Props<Data> extends StandInProps {
  remote: Remote<Data>;
  children(data: Data): ReactNode;
}

export function RemoteView<Data>({
  children,
  ...standIn
}: Props<Data>): ReactNode {
  const { data } = standIn.remote;
  return data === undefined ? <RemoteStandIn {...standIn} /> : children(data);
}
