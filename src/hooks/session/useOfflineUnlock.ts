import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { checkServer } from '../../services/liveUpdates';
import { withPrompt } from '../../store/sessionThunks';
import { cacheUnlocked } from '../../store/slices/session';
import { toast } from '../../utils/toast';
import { useDevice } from '../common/useDevice';
import { useOffline } from '../data/useOffline';
import { useAppDispatch, useAppSelector } from '../data/useStore';

/** Opens the cache behind the phone's own unlock. Null unless offline with something saved. */
export function useOfflineUnlock(): (() => Promise<void>) | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { keychain } = useDevice();
  const offline = useOffline();
  const hasCache = useAppSelector(
    ({ cache }) => Object.keys(cache.snapshots).length > 0,
  );

  // Welcome sends no request of its own, so nothing else would notice a server that is down.
  useEffect(() => {
    if (hasCache) {
      void dispatch(checkServer());
    }
  }, [dispatch, hasCache]);

  async function unlock(): Promise<void> {
    const prompt = { title: t('welcome.unlock'), cancel: t('common.cancel') };
    if (await dispatch(withPrompt(() => keychain.unlock(prompt)))) {
      dispatch(cacheUnlocked(Date.now()));
    } else {
      toast.info(t('welcome.stillLocked'));
    }
  }
  return offline && hasCache ? unlock : null;
}
