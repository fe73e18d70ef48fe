import { useEffect, useState } from 'react';
import type { ApiClient } from '../../api/ApiClient';
import type { Device } from '../../device/Device';
import { createStore, type AppStore } from '../../store/createStore';
import { keepSaving, restoreState } from '../../store/persistence';
import { networkChanged } from '../../store/slices/network';

/** Gives the store once it holds what the last launch left. */
export function useStartup(api: ApiClient, device: Device): AppStore | null {
  const [store] = useState(() =>
    createStore({ api, passkeys: device.passkeys, secrets: device.keychain }),
  );
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void store.dispatch(restoreState()).finally(() => setRestored(true));
  }, [store]);
  useEffect(
    () => (restored ? keepSaving(store) : undefined),
    [restored, store],
  );
  useEffect(
    () =>
      device.connectivity.watch(connected =>
        store.dispatch(networkChanged({ connected })),
      ),
    [device, store],
  );

  return restored ? store : null;
}
