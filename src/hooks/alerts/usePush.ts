import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PushPermission } from '../../device/Device';
import { startPush } from '../../services/push';
import { useDevice } from '../common/useDevice';
import { useOffline } from '../data/useOffline';
import { useAppDispatch } from '../data/useStore';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useSession } from '../session/useSession';

export interface PushConsent {
  permission: PushPermission | undefined;
  /** Asks, or opens Settings once the phone will not ask again. */
  allow(): Promise<void>;
}

export function usePushConsent(): PushConsent {
  const dispatch = useAppDispatch();
  const { push, pages } = useDevice();
  const [permission, setPermission] = useState<PushPermission>();
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    const read = (): Promise<void> => push.permission().then(setPermission);
    void read();
    const backFromSettings = AppState.addEventListener('change', read);
    return () => backFromSettings.remove();
  }, [push]);

  useEffect(() => {
    if (asked && permission === 'granted') {
      void dispatch(startPush(push));
    }
  }, [asked, dispatch, permission, push]);

  return {
    permission,
    async allow() {
      setAsked(true);
      await (permission === 'denied'
        ? pages.openSettings()
        : push.askPermission());
      setPermission(await push.permission());
    },
  };
}

/** Registers at each sign-in, stops at sign-out, and opens a tapped notification once signed in. */
export function usePushDelivery(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { push } = useDevice();
  const { status } = useSession();
  const offline = useOffline();
  const [tappedId, setTappedId] = useState<string>();

  useEffect(() => push.onOpened(setTappedId), [push]);

  useEffect(() => {
    if (status === 'signedOut') {
      void push.stop();
    } else if (status === 'active' && !offline) {
      void dispatch(startPush(push));
    }
  }, [dispatch, offline, push, status]);

  useEffect(() => {
    if (tappedId && status === 'active') {
      setTappedId(undefined);
      navigation.navigate('Alerts', { openId: tappedId });
    }
  }, [navigation, status, tappedId]);
}
