import type { Generated } from 'kysely';
import type { Link } from '@galet/contract/api';
import type { Words } from '../text/words';
import type { AlertType } from './types';

export interface AlertTables {
  alerts: {
    id: string;
    customerId: string;
    goalId: string | null;
    createdAt: Date;
    key: string | null;
    type: AlertType;
    message: Words;
    link: Link;
    quiet: boolean;
    read: Generated<boolean>;
  };
  unreadCounts: { customerId: string; count: number };
  pushDevices: {
    sessionId: string;
    customerId: string;
    installationId: string;
    apnsToken: string | null;
  };
}
