import type {
  ExpectedMovement,
  Forecast,
  SavingsAccount,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader } from '../bank';
import { upcomingDebitsOf } from '../debits/list';
import { availableCents, currentAccount } from '../ledger/accounts';
import { nextFeeOf } from '../plans/overview';
import { findSavings } from '../savings/savings';
import { addDays, dayInMonth, monthOf, shiftMonth } from '../time/days';
import { dayOf } from '../time/paris';
import { TITLES } from '../transactions/titles';
import { scheduledTransfersOf } from '../transfers/orders';
import { runsUntil } from '../transfers/schedule';
import { forecastMonth } from './forecast/forecast';
import { habitsOf } from './keptHabits';

const HORIZON_DAYS = 45;

function monthly(
  firstDay: string,
  dayOfMonth: number,
  movement: Omit<ExpectedMovement, 'day'>,
): ExpectedMovement[] {
  return [
    firstDay,
    dayInMonth(shiftMonth(monthOf(firstDay), 1), dayOfMonth),
  ].map(day => ({ ...movement, day }));
}

function autoSavings(
  savings: SavingsAccount | null,
  language: Language,
): ExpectedMovement[] {
  const amountCents = -Math.min(
    savings?.auto?.amountCents ?? 0,
    savings?.roomCents ?? 0,
  );
  return savings?.auto && amountCents < 0
    ? monthly(savings.auto.nextOn, savings.auto.dayOfMonth, {
        name: TITLES.auto_saving[language],
        amountCents,
        source: 'saving',
      })
    : [];
}

/** What the bank already knows will leave the account. */
async function commitmentsOf(
  reader: Reader,
  customerId: string,
  lastDay: string,
  language: Language,
): Promise<ExpectedMovement[]> {
  const [transfers, debits, fee, savings] = await Promise.all([
    scheduledTransfersOf(reader, customerId),
    upcomingDebitsOf(reader, customerId, language),
    nextFeeOf(reader, customerId),
    findSavings(reader, customerId),
  ]);
  return [
    ...transfers.flatMap(transfer =>
      runsUntil(transfer, lastDay).map((day): ExpectedMovement => ({
        day,
        name: transfer.payeeName,
        amountCents: -transfer.amountCents,
        source: 'transfer',
      })),
    ),
    ...debits
      .filter(debit => !debit.returnMessage)
      .map((debit): ExpectedMovement => ({
        day: debit.dueOn,
        name: debit.creditorName,
        amountCents: -debit.amountCents,
        source: 'direct_debit',
      })),
    ...(fee
      ? monthly(fee.on, 1, {
          name: TITLES.plan_fee[language],
          amountCents: -fee.amountCents,
          source: 'plan_fee',
        })
      : []),
    ...autoSavings(savings, language),
  ].filter(movement => movement.day <= lastDay);
}

export async function forecastOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<Forecast> {
  const today = dayOf(reader.now);
  const account = await currentAccount(reader, customerId);
  const [habits, known] = await Promise.all([
    habitsOf(reader, account, today),
    commitmentsOf(reader, customerId, addDays(today, HORIZON_DAYS), language),
  ]);
  return forecastMonth({
    today,
    openedOn: account.openedOn,
    availableCents: availableCents(account),
    habits,
    known,
  });
}
