import type { Link } from '@galet/contract/api';
import type { Tx } from '../bank';
import { insertRows } from '../db/bulk';
import { newId } from '../db/ids';
import type { Job } from '../jobs/job';
import type { Words } from '../text/words';
import type { AlertType } from './types';

export const PUSH_ALERT: Job<{ alertId: string }> = { name: 'push-alert' };

export interface NewAlert extends Words {
  customerId: string;
  type: AlertType;
  link: Link;
  /** A customer gets one alert of this type for this occasion. */
  occasion?: string;
  goalId?: string;
  /** Recorded, but not sent to the phone. */
  quiet?: boolean;
}

interface AddedAlert {
  id: string;
  customerId: string;
  hasApns: boolean | null;
}

export async function raiseAlerts(
  tx: Tx,
  ...alerts: NewAlert[]
): Promise<void> {
  const rows = alerts.map(
    ({ customerId, type, link, occasion, goalId, quiet = false, en, fr }) => {
      const id = newId();
      const key = occasion ? `${type} ${occasion}` : null;
      return {
        id,
        customerId,
        type,
        link,
        goalId,
        quiet,
        key,
        message: { en, fr },
        createdAt: tx.now,
      };
    },
  );
  const [insert] = insertRows(
    'alerts',
    rows,
    'on conflict do nothing returning id, customer_id',
  );
  if (!insert) {
    return;
  }
  const added = await tx.send({
    sql: `
    with added as (${insert.sql}), counted as (
      insert into unread_counts select customer_id, count(*) from added group by 1 order by 1
      on conflict (customer_id) do update set count = unread_counts.count + excluded.count)
    select id, customer_id,
      (select true from push_devices where customer_id = added.customer_id and apns_token is not null limit 1) as has_apns
    from added`,
    parameters: insert.parameters,
  });
  for (const { id, customerId, hasApns } of added.rows as AddedAlert[]) {
    tx.announce(customerId, 'alerts', 'account');
    if (hasApns) {
      tx.enqueue(PUSH_ALERT, { alertId: id });
    }
  }
}
