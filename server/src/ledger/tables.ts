import type { Generated } from 'kysely';
import type {
  Failure,
  Home,
  Identity,
  SettlementAccount,
  Statement,
  Transaction,
} from '@galet/contract/api';
import type { Category, SpendingCategory } from '@galet/contract/categories';
import type { PlanCode } from '@galet/contract/plans';
import type { Title } from '../transactions/titles';

export type AccountKind = 'current' | 'savings';

/** The bank's own accounts. */
export type House = SettlementAccount | 'fees' | 'interest' | 'exchange';

export interface Conversion {
  /** In the currency's minor units. */
  amount: number;
  currency: string;
  /** Null when the processor's euro amount was used. */
  rate: string | null;
  rateDay: string | null;
}

export interface TransactionRow {
  id: string;
  accountId: string;
  customerId: string;
  /** The card, the transfer or the direct debit, by kind. */
  sourceId: string | null;
  refundOfId: string | null;
  occurredAt: Date;
  bookedAt: Date | null;
  amountCents: number;
  feeCents: number;
  day: string;
  kind: Transaction['kind'];
  status: Transaction['status'];
  category: Category;
  merchant: string;
  label: string;
  /** Stands for the merchant on the bank's own rows, and is worded when read. */
  title: Title | null;
  searchText: string;
  conversion: Conversion | null;
  failure: Failure['reason'] | null;
}

export interface AccountMonth {
  accountId: string;
  customerId: string;
  month: string;
}

export interface MonthTotal extends AccountMonth {
  category: Category;
  netCents: number;
  debitCents: number;
  debitCount: number;
}

export interface LedgerTables {
  accounts: {
    id: string;
    customerId: string;
    kind: AccountKind;
    status: Home['status'];
    iban: string | null;
    planCode: PlanCode;
    balanceCents: Generated<number>;
    heldCents: Generated<number>;
    owedCents: Generated<number>;
    interestBasis: Generated<number>;
    keptCategories: [merchant: string, category: SpendingCategory][] | null;
    openedOn: string;
    closedOn: string | null;
    unsealedFrom: string;
    sealAt: Date | null;
  };
  entries: { key: string };
  postings: {
    id: Generated<number>;
    entryKey: string;
    accountId: string | null;
    customerId: string | null;
    house: House | null;
    transactionId: string | null;
    amountCents: number;
    feeCents: number;
    valueDay: string;
    postedOn: string;
  };
  transactions: TransactionRow;
  monthTotals: MonthTotal;
  searchDigests: AccountMonth & {
    searchText: string;
    textDays: number[] | null;
    amounts: number[];
    amountDays: number[] | null;
  };
  statements: AccountMonth &
    Statement & {
      holder: Pick<Identity, 'firstName' | 'lastName' | 'residence'>;
    };
}
