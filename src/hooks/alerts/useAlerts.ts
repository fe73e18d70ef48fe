import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '@galet/contract/api';
import { listAlerts, markAlertsRead } from '../../services/alerts';
import { useCommand, type Command } from '../data/useCommand';
import { useRemotePages, type RemotePages } from '../data/useRemote';
import { useAppDispatch } from '../data/useStore';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useOpenLink } from '../navigation/useOpenLink';

interface Alerts {
  pages: RemotePages<Alert>;
  readAll: Command<'POST /alerts/read'>;
  open(alert: Alert): void;
}

/** `tappedId` is the alert of a tapped notification, which opens as soon as it is loaded. */
export function useAlerts(tappedId?: string): Alerts {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const pages = useRemotePages(listAlerts, {});
  const readAll = useCommand(markAlertsRead, { success: t('alerts.allRead') });

  function open({ id, read, link }: Alert): void {
    if (!read) {
      // If this fails the dot stays, which says all there is to say.
      void dispatch(markAlertsRead.send({ body: { ids: [id] } }));
    }
    openLink(link);
  }

  const tapped = pages.data?.find(({ id }) => id === tappedId);
  const onTapped = useEffectEvent(open);
  useEffect(() => {
    if (tapped) {
      navigation.setParams({ openId: undefined });
      onTapped(tapped);
    }
  }, [navigation, tapped]);

  return { pages, readAll, open };
}
