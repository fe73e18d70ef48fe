import type { Bank, Tx } from '../bank';
import { anyOf, insertRows } from '../db/bulk';
import { transact, wasRefusedByDatabase } from '../db/transaction';
import type { ProcessorEvent, Verdict } from './events';
import { GroupCommit } from './GroupCommit';

/** Applies events in order and gives each its verdict. */
export type EventHandler<Event> = (
  tx: Tx,
  events: Event[],
) => Promise<Verdict[]>;

export type EventHandlers = {
  [Event in ProcessorEvent as Event['type']]: EventHandler<Event>;
};

/** For events too rare to be worth set-based work. */
export function oneByOne<Event>(
  apply: (tx: Tx, event: Event) => Promise<Verdict>,
): EventHandler<Event> {
  return async (tx, events) => {
    const verdicts: Verdict[] = [];
    for (const event of events) {
      verdicts.push(await apply(tx, event));
    }
    return verdicts;
  };
}

/** For an id already applied, the primary key refuses the transaction and its retry finds the answer. */
async function applyOnce(
  tx: Tx,
  events: ProcessorEvent[],
  handle: EventHandler<ProcessorEvent>,
): Promise<Verdict[]> {
  const fresh = new Map(events.toReversed().map(event => [event.id, event]));
  const known = tx.firstTry
    ? []
    : await tx.db
        .selectFrom('processorEvents')
        .selectAll()
        .where('id', '=', anyOf([...fresh.keys()]))
        .execute();
  known.forEach(({ id }) => fresh.delete(id));

  const toApply = events.filter(event => fresh.get(event.id) === event);
  const verdicts = toApply.length > 0 ? await handle(tx, toApply) : [];
  const applied = toApply.map(({ id }, index) => ({
    id,
    refusal: verdicts[index] ?? null,
  }));
  tx.write(...insertRows('processorEvents', applied));

  const byId = new Map(
    [...known, ...applied].map(({ id, refusal }) => [id, refusal]),
  );
  return events.map(({ id }) => byId.get(id) ?? null);
}

/** Each handler has its own line of batches. */
export function createInbox(
  bank: Bank,
  handlers: EventHandlers,
): (event: ProcessorEvent) => Promise<Verdict> {
  const lines = new Map<unknown, GroupCommit<ProcessorEvent, Verdict>>();
  return event => {
    const handle = handlers[event.type] as EventHandler<ProcessorEvent>;
    let line = lines.get(handle);
    if (!line) {
      line = new GroupCommit(
        events => transact(bank, tx => applyOnce(tx, events, handle)),
        error => wasRefusedByDatabase(error) || error instanceof RangeError,
      );
      lines.set(handle, line);
    }
    return line.submit(event);
  };
}
