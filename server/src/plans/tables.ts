import type { Generated } from 'kysely';
import type { OptionCode, PlanCode } from '@galet/contract/plans';

export interface PlanTables {
  plans: {
    id: string;
    pendingPlan: PlanCode | null;
    unpaidMonths: Generated<number>;
    renewsAt: Date | null;
  };
  options: {
    customerId: string;
    code: OptionCode;
    active: boolean;
    changedAt: Date;
  };
  planBills: {
    customerId: string;
    month: string;
    planCents: number;
    optionCents: number;
    options: OptionCode[];
  };
}
