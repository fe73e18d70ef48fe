import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonthOf,
  daysBetween,
  firstDayOf,
  monthOf,
} from '@galet/server/time/days';
import { dayOf, instantOf } from '@galet/server/time/paris';
import type { Caller } from '../actors/Caller';
import {
  announceDebit,
  sendCardEvent,
  sendCredit,
} from '../processor/scenarios';
import { Dice } from '../Dice';
import type { Sandbox } from '../sandbox/Sandbox';
import type { CardEvent, OpenedCustomer } from '../sandbox/schemas';
import { PEOPLE, type Persona } from './people';

const MONTHS = 6;
const TRIP_DAYS_AGO = { from: 40, to: 35 };
const PRICE_RISE_DAYS_AGO = 45;
const UNREAD_DAYS = 4;

interface Actor extends Persona, OpenedCustomer {
  caller: Caller;
  friendId: string;
}

export function demoStart(now: Date): Date {
  return instantOf(firstDayOf(monthOf(addMonths(dayOf(now), -MONTHS))), 10);
}

async function moveIn(
  sandbox: Sandbox,
  persona: Persona,
  lastDay: string,
): Promise<Actor> {
  const customer = await sandbox.openCustomer(persona);
  const caller = sandbox.newCaller();
  await caller.signIn(customer.id);
  const { items } = await caller.call('GET /payees');
  const [payeeId = '', friendId = ''] = persona.payees.map(
    ({ name }) => items.find(payee => payee.name === name)?.id,
  );
  const executeOn = dayInMonth(monthOf(dayOf(sandbox.bank.now)), 3);
  await caller.call('POST /transfers', {
    body: {
      payeeId,
      amountCents: persona.rentCents,
      label: 'Loyer',
      mode: 'recurring',
      recurrence: 'monthly',
      executeOn,
    },
  });
  const listed = (await sandbox.listCustomers()).find(
    ({ id }) => id === customer.id,
  );
  for (const card of listed?.cards.filter(({ kind }) => kind === 'physical') ??
    []) {
    await caller.call('POST /cards/:id/activation', {
      params: card,
      body: card,
    });
  }
  await caller.call('POST /savings');
  await caller.call('PUT /savings/auto', {
    body: { amountCents: persona.savingCents, dayOfMonth: 29 },
  });
  await caller.call('POST /security/recovery-code');
  const target = {
    kind: 'save_target',
    amountCents: persona.savingCents * 12,
    targetDate: addMonths(lastDay, MONTHS + 1),
  } as const;
  for (const body of [...persona.goals, target]) {
    await caller.call('POST /goals', { body });
  }
  return { ...persona, ...customer, caller, friendId };
}

function cardEventsOf(
  actor: Actor,
  day: string,
  daysAgo: number,
  dice: Dice,
): CardEvent[] {
  const { cardId } = actor;
  const isAway =
    actor.abroad.length > 0 &&
    daysAgo <= TRIP_DAYS_AGO.from &&
    daysAgo >= TRIP_DAYS_AGO.to;
  const purchases = (isAway ? actor.abroad : actor.habits)
    .filter(([, , timesAMonth]) => dice.chance(timesAMonth / 30))
    .map(([merchant, mcc, , least, most]): CardEvent => ({
      type: daysAgo <= 1 ? 'authorization' : 'purchase',
      cardId,
      merchant,
      mcc,
      amount: dice.int(least * 100, most * 100),
      currency: isAway ? 'USD' : 'EUR',
    }));
  const subscriptions = actor.subscriptions
    .filter(([, dayOfMonth]) => dayOfMonth === dayOfMonthOf(day))
    .map(([merchant, , cents]): CardEvent => {
      const rise =
        merchant === 'Netflix' && daysAgo < PRICE_RISE_DAYS_AGO ? 1_50 : 0;
      return {
        type: 'purchase',
        cardId,
        merchant,
        mcc: '5815',
        amount: cents + rise,
        channel: 'online',
      };
    });
  return [...subscriptions, ...purchases];
}

async function liveOneDay(
  sandbox: Sandbox,
  actor: Actor,
  day: string,
  daysAgo: number,
  cardEvents: CardEvent[],
): Promise<void> {
  const { simulator } = sandbox.standIns;
  const { iban, caller } = actor;
  const [employer, payday, salaryCents] = actor.salary;
  if (dayOfMonthOf(day) === payday) {
    await sendCredit(simulator, {
      iban,
      amountCents: salaryCents,
      name: employer,
      label: `Salaire ${monthOf(day)}`,
    });
  }
  const dueOn = addDays(day, 5);
  for (const [name, , amountCents] of actor.debits.filter(
    ([, dayOfMonth]) => dayOfMonth === dayOfMonthOf(dueOn),
  )) {
    await announceDebit(simulator, {
      iban,
      name,
      amountCents,
      dueOn,
      label: `Facture ${monthOf(dueOn)}`,
    });
  }
  for (const event of cardEvents) {
    await sendCardEvent(simulator, event);
  }
  if (daysAgo % 23 === UNREAD_DAYS) {
    await caller.signIn(actor.id);
    await caller.attempt('POST /transfers', {
      body: {
        payeeId: actor.friendId,
        amountCents: (15 + (daysAgo % 40)) * 100,
        label: 'Ma part',
        mode: 'instant',
      },
    });
    await caller.call('POST /alerts/read');
  }
}

/** On a new database: one customer a tier, who then live day by day until `now` through the real services. */
export async function playDemoHistory(
  sandbox: Sandbox,
  now: Date,
): Promise<void> {
  const [firstDay, lastDay] = [dayOf(sandbox.bank.now), dayOf(now)];
  if (
    firstDay !== dayOf(demoStart(now)) ||
    (await sandbox.listCustomers()).length > 0
  ) {
    return;
  }
  console.log(`Living ${MONTHS} months with ${PEOPLE.length} demo customers…`);
  const dice = new Dice(1);
  const actors: Actor[] = [];
  for (const persona of PEOPLE) {
    actors.push(await moveIn(sandbox, persona, lastDay));
  }
  for (let day = firstDay; day < lastDay; day = addDays(day, 1)) {
    const daysAgo = daysBetween(day, lastDay);
    await sandbox.moveClock(instantOf(day, dice.int(11, 19), dice.int(0, 59)));
    await sandbox.settled(
      Promise.all(
        actors.map(actor =>
          liveOneDay(
            sandbox,
            actor,
            day,
            daysAgo,
            cardEventsOf(actor, day, daysAgo, dice),
          ),
        ),
      ),
    );
  }
  await sandbox.moveClock(now);
}
