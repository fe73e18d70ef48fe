import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushConsent } from '../../hooks/alerts/usePush';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function PushInvitation({ permission, allow }: PushConsent): ReactNode {
  const { t } = useTranslation();
  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Notice icon={Bell} message={t(`notifications.${permission}.message`)}>
      <Button
        label={t(`notifications.${permission}.action`)}
        compact
        onPress={allow}
      />
    </Notice>
  );
}
