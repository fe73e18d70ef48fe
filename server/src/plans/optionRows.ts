import { sumOf } from '@galet/contract/money';
import {
  isIncluded,
  OPTION_FEES_CENTS,
  PLANS,
  type OptionCode,
  type PlanCode,
} from '@galet/contract/plans';
import type { Reader, Tx } from '../bank';
import { anyOf } from '../db/bulk';
import type { PlanTables } from './tables';

export type OptionRow = PlanTables['options'];

export function optionRowsOf(
  { db }: Reader,
  customerIds: string[],
): Promise<OptionRow[]> {
  return db
    .selectFrom('options')
    .selectAll()
    .where('customerId', '=', anyOf(customerIds))
    .execute();
}

/** The add-ons that the customer switched on, whether or not the plan includes them. */
export function chosenOptions(
  rows: OptionRow[],
  customerId: string,
): OptionCode[] {
  return rows
    .filter(row => row.customerId === customerId && row.active)
    .map(row => row.code);
}

export function optionFeesCents(plan: PlanCode, chosen: OptionCode[]): number {
  return sumOf(chosen, code =>
    isIncluded(code, plan) ? 0 : OPTION_FEES_CENTS[code],
  );
}

export async function customersWithOption(
  reader: Reader,
  code: OptionCode,
  customerIds: string[],
): Promise<string[]> {
  const rows = await optionRowsOf(reader, customerIds);
  return rows
    .filter(row => row.code === code && row.active)
    .map(row => row.customerId);
}

export async function saveOption(
  tx: Tx,
  customerId: string,
  code: OptionCode,
  active: boolean,
): Promise<OptionRow> {
  const row = { customerId, code, active, changedAt: tx.now };
  await tx.db
    .insertInto('options')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['customerId', 'code']).doUpdateSet(row),
    )
    .execute();
  tx.announce(customerId, 'plan', 'transfers', 'coach');
  return row;
}

export function monthlyFeeCents(plan: PlanCode, chosen: OptionCode[]): number {
  return PLANS[plan].monthlyFeeCents + optionFeesCents(plan, chosen);
}
