import type { Kysely } from 'kysely';
import type { AlertTables } from '../alerts/tables';
import type { AssistantTables } from '../assistant/tables';
import type { AuthTables } from '../auth/tables';
import type { CardTables } from '../cards/tables';
import type { CoachTables } from '../coach/tables';
import type { CustomerTables } from '../customers/tables';
import type { DebitTables } from '../debits/tables';
import type { JobTables } from '../jobs/insertJobs';
import type { LedgerTables } from '../ledger/tables';
import type { OnboardingTables } from '../onboarding/tables';
import type { PlanTables } from '../plans/tables';
import type { ProcessorTables } from '../processor/tables';
import type { SavingsTables } from '../savings/tables';
import type { StaffTables } from '../staff/tables';
import type { SupportTables } from '../support/tables';
import type { TransferTables } from '../transfers/tables';

export interface Tables
  extends
    AlertTables,
    AssistantTables,
    AuthTables,
    CardTables,
    CoachTables,
    CustomerTables,
    DebitTables,
    JobTables,
    LedgerTables,
    OnboardingTables,
    PlanTables,
    ProcessorTables,
    SavingsTables,
    StaffTables,
    SupportTables,
    TransferTables {
  chores: { id: string; dueAt: Date };
}

export type Db = Kysely<Tables>;
