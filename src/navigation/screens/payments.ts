import { DebitDetailScreen } from '../../screens/debits/DebitDetailScreen';
import { DebitsScreen } from '../../screens/debits/DebitsScreen';
import { MandateScreen } from '../../screens/debits/MandateScreen';
import { ReceiveScreen } from '../../screens/documents/ReceiveScreen';
import { StatementsScreen } from '../../screens/documents/StatementsScreen';
import { AddPayeeScreen } from '../../screens/payees/AddPayeeScreen';
import { PayeeScreen } from '../../screens/payees/PayeeScreen';
import { PayeesScreen } from '../../screens/payees/PayeesScreen';
import { RecoveryScreen } from '../../screens/recovery/RecoveryScreen';
import { ChangeAddressScreen } from '../../screens/security/ChangeAddressScreen';
import { ChangePhoneScreen } from '../../screens/security/ChangePhoneScreen';
import { EmergencyCodeScreen } from '../../screens/security/EmergencyCodeScreen';
import { RecoveryCodeScreen } from '../../screens/security/RecoveryCodeScreen';
import { SecurityScreen } from '../../screens/security/SecurityScreen';
import { TransferDetailScreen } from '../../screens/transfers/TransferDetailScreen';
import { TransferScreen } from '../../screens/transfers/TransferScreen';
import { UpcomingScreen } from '../../screens/transfers/UpcomingScreen';
import type { ScreenTable } from '../types';

export const paymentsScreens: ScreenTable = {
  Payees: PayeesScreen,
  Payee: PayeeScreen,
  AddPayee: AddPayeeScreen,
  Transfer: TransferScreen,
  TransferDetail: TransferDetailScreen,
  Upcoming: UpcomingScreen,
  Debits: DebitsScreen,
  Mandate: MandateScreen,
  DebitDetail: DebitDetailScreen,
  Receive: ReceiveScreen,
  Statements: StatementsScreen,
  Security: SecurityScreen,
  RecoveryCode: RecoveryCodeScreen,
  EmergencyCode: EmergencyCodeScreen,
  ChangePhone: ChangePhoneScreen,
  ChangeAddress: ChangeAddressScreen,
};

export const recoveryScreens: ScreenTable = { Recovery: RecoveryScreen };
