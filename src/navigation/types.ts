import type { StackScreenProps } from '@react-navigation/stack';
import type { BudgetGoal, NewTransfer } from '@galet/contract/api';
import type { Category } from '@galet/contract/categories';
import type { PlanCode } from '@galet/contract/plans';

type WantedTransfer = Partial<
  Pick<NewTransfer, 'payeeId' | 'amountCents' | 'label' | 'mode'>
>;

export type StackParams = {
  Welcome: undefined;
  Onboarding: { plan?: PlanCode } | undefined;
  Recovery: undefined;

  Home: undefined;
  Transactions:
    { month?: string; category?: Category; account?: 'savings' } | undefined;
  TransactionDetail: { id: string };
  Alerts: { openId?: string } | undefined;

  Cards: { cardId?: string } | undefined;
  Limits: { cardId?: string } | undefined;
  PaymentCheck: { cardId?: string } | undefined;

  Transfer: WantedTransfer | undefined;
  TransferDetail: { id: string };
  Upcoming: undefined;
  Payees: undefined;
  Payee: { id: string };
  AddPayee: { forTransfer: true } | undefined;

  Debits: undefined;
  Mandate: { id: string };
  DebitDetail: { id: string };

  Receive: undefined;
  Statements: undefined;
  Savings: undefined;

  Plan: undefined;
  PlanChange: { plan: PlanCode };
  PlanWorth: undefined;

  Coach: undefined;
  CoachAlerts: undefined;
  Goals: undefined;
  Goal: Partial<BudgetGoal>;
  Forecast: undefined;

  Assistant: undefined;
  Support: { transactionId?: string } | undefined;

  More: undefined;
  Profile: undefined;
  Notifications: undefined;
  Closing: undefined;
  Deletion: undefined;

  Security: undefined;
  RecoveryCode: undefined;
  EmergencyCode: undefined;
  ChangePhone: undefined;
  ChangeAddress: undefined;
};

export type ScreenName = keyof StackParams;

export type ScreenProps<Name extends ScreenName> = StackScreenProps<
  StackParams,
  Name
>;
