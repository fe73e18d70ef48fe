import { useCallback, useEffect, useState } from 'react';
import type { ListedCustomer, SentSms } from '../../sandbox/schemas';
import { sandbox } from '../sandbox';

export interface World {
  customers: ListedCustomer[];
  texts: SentSms[];
  now: string;
}

/** The app's requests that can send a text, or change who the customers are and which cards they hold. */
const CHANGES_THE_WORLD =
  /^\/(application|recovery|kyc|auth\/passkey|cards|me\/phone)/;

async function readWorld(): Promise<World> {
  const [customers, texts, { now }] = await Promise.all([
    sandbox.get<{ items: ListedCustomer[] }>('/customers'),
    sandbox.get<{ items: SentSms[] }>('/sms'),
    sandbox.get<{ now: string }>('/clock'),
  ]);
  return { customers: customers.items, texts: texts.items, now };
}

/** What the sandbox holds, read again after the app's requests rather than on a timer. */
export function useWorld(): [World | undefined, () => Promise<void>] {
  const [world, setWorld] = useState<World>();
  const refresh = useCallback(
    () => readWorld().then(setWorld, () => undefined),
    [],
  );

  useEffect(() => {
    void refresh();
    const requests = new PerformanceObserver(list => {
      const paths = list.getEntries().map(({ name }) => new URL(name).pathname);
      if (paths.some(path => CHANGES_THE_WORLD.test(path))) {
        void refresh();
      }
    });
    requests.observe({ type: 'resource' });
    return () => requests.disconnect();
  }, [refresh]);

  return [world, refresh];
}
