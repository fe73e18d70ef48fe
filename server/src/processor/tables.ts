import type { Generated } from 'kysely';
import type { SettlementAccount } from '@galet/contract/api';

export interface ProcessorTables {
  processorEvents: { id: string; refusal: string | null };
  settlementLines: {
    reference: string;
    account: SettlementAccount;
    day: string;
    oursCents: Generated<number>;
    theirsCents: Generated<number>;
  };
  reconciledDays: { through: string };
}
