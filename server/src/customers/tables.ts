import type {
  AlertSettings,
  Identity,
  IdentityRecovery,
  KycStatus,
  Recovery,
  RetakeReason,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';

export interface CustomerTables {
  customers: {
    id: string;
    kycStatus: KycStatus;
    language: Language;
    identity: Identity | null;
    createdAt: Date;
    alertSettings: AlertSettings | null;
    recoveryCodeHash: string | null;
    recoveryCodeSetAt: Date | null;
    emergencyCodeHash: string | null;
    emergencyCodeSetAt: Date | null;
    recoveryHoldUntil: Date | null;
    emergencyHoldUntil: Date | null;
    deletionRequestedAt: Date | null;
    eraseAt: Date | null;
  };
  recoveries: {
    id: string;
    /** Known once the recovery is approved. */
    customerId: string | null;
    status: Recovery['status'];
    claim: Omit<IdentityRecovery, 'code'> | null;
    retakeReason: RetakeReason | null;
    /** Null once finished. */
    purgeAt: Date | null;
  };
  closings: { id: string; payeeId: string | null; retryAt: Date | null };
}
