import type { Generated } from 'kysely';
import type {
  Deposit,
  Photo,
  RetakeReason,
  ReviewSummary,
} from '@galet/contract/api';
import type { PlanCode } from '@galet/contract/plans';

export interface OnboardingTables {
  applications: {
    id: string;
    planCode: PlanCode;
    provedPhone: string | null;
    hasPhotos: Generated<boolean>;
    consentVersion: string | null;
    consentedAt: Date | null;
    retakeReason: RetakeReason | null;
    purgeAt: Date | null;
  };
  deposits: Deposit & { id: string; customerId: string };
  photos: Photo & { loginId: string; sealed: Buffer };
  reviews: Pick<ReviewSummary, 'id' | 'kind' | 'name'> & { submittedAt: Date };
}
