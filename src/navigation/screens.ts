import type { ComponentType } from 'react';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { NotificationsScreen } from '../screens/alerts/NotificationsScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { LimitsScreen } from '../screens/cards/LimitsScreen';
import { PaymentCheckScreen } from '../screens/cards/PaymentCheckScreen';
import { ClosingScreen } from '../screens/closing/ClosingScreen';
import { DeletionScreen } from '../screens/closing/DeletionScreen';
import { CoachAlertsScreen } from '../screens/coach/CoachAlertsScreen';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { ForecastScreen } from '../screens/coach/ForecastScreen';
import { GoalScreen } from '../screens/coach/GoalScreen';
import { GoalsScreen } from '../screens/coach/GoalsScreen';
import { DebitDetailScreen } from '../screens/debits/DebitDetailScreen';
import { DebitsScreen } from '../screens/debits/DebitsScreen';
import { MandateScreen } from '../screens/debits/MandateScreen';
import { ReceiveScreen } from '../screens/documents/ReceiveScreen';
import { StatementsScreen } from '../screens/documents/StatementsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { AddPayeeScreen } from '../screens/payees/AddPayeeScreen';
import { PayeeScreen } from '../screens/payees/PayeeScreen';
import { PayeesScreen } from '../screens/payees/PayeesScreen';
import { PlanChangeScreen } from '../screens/plans/PlanChangeScreen';
import { PlanScreen } from '../screens/plans/PlanScreen';
import { PlanWorthScreen } from '../screens/plans/PlanWorthScreen';
import { MoreScreen } from '../screens/profile/MoreScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
import { ChangeAddressScreen } from '../screens/security/ChangeAddressScreen';
import { ChangePhoneScreen } from '../screens/security/ChangePhoneScreen';
import { EmergencyCodeScreen } from '../screens/security/EmergencyCodeScreen';
import { RecoveryCodeScreen } from '../screens/security/RecoveryCodeScreen';
import { SecurityScreen } from '../screens/security/SecurityScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TransactionDetailScreen } from '../screens/transactions/TransactionDetailScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import { TransferDetailScreen } from '../screens/transfers/TransferDetailScreen';
import { TransferScreen } from '../screens/transfers/TransferScreen';
import { UpcomingScreen } from '../screens/transfers/UpcomingScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { ScreenName, ScreenProps } from './types';

type ScreenTable = {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
};

/** A stack opens on the first screen of its table. */
export const SIGNED_OUT: ScreenTable = {
  Welcome: WelcomeScreen,
  Onboarding: OnboardingScreen,
  Recovery: RecoveryScreen,
};

export const SIGNED_IN: ScreenTable = {
  Home: HomeScreen,
  Transactions: TransactionsScreen,
  TransactionDetail: TransactionDetailScreen,
  Alerts: AlertsScreen,

  Cards: CardsScreen,
  Limits: LimitsScreen,
  PaymentCheck: PaymentCheckScreen,

  Transfer: TransferScreen,
  TransferDetail: TransferDetailScreen,
  Upcoming: UpcomingScreen,
  Payees: PayeesScreen,
  Payee: PayeeScreen,
  AddPayee: AddPayeeScreen,

  Debits: DebitsScreen,
  Mandate: MandateScreen,
  DebitDetail: DebitDetailScreen,

  Receive: ReceiveScreen,
  Statements: StatementsScreen,
  Savings: SavingsScreen,

  Plan: PlanScreen,
  PlanChange: PlanChangeScreen,
  PlanWorth: PlanWorthScreen,

  Coach: CoachScreen,
  CoachAlerts: CoachAlertsScreen,
  Goals: GoalsScreen,
  Goal: GoalScreen,
  Forecast: ForecastScreen,

  Assistant: AssistantScreen,
  Support: SupportScreen,

  More: MoreScreen,
  Profile: ProfileScreen,
  Notifications: NotificationsScreen,
  Closing: ClosingScreen,
  Deletion: DeletionScreen,

  Security: SecurityScreen,
  RecoveryCode: RecoveryCodeScreen,
  EmergencyCode: EmergencyCodeScreen,
  ChangePhone: ChangePhoneScreen,
  ChangeAddress: ChangeAddressScreen,
};
