import type { Category } from '@galet/contract/categories';
import type { PlanCode } from '@galet/contract/plans';

export type CoreParams = {
  Welcome: undefined;
  Onboarding: { plan?: PlanCode } | undefined;
  Home: undefined;
  Transactions:
    { month?: string; category?: Category; account?: 'savings' } | undefined;
  TransactionDetail: { id: string };
  Alerts: { openId?: string } | undefined;
  More: undefined;
  Profile: undefined;
  Notifications: undefined;
};
