import { setImmediate as endOfTurn } from 'node:timers/promises';
import { refuseRequest } from '../http/refusals';
import { LIMITS } from '../limits';

const MAX_IN_FLIGHT = 2;
const MAX_BATCH = 256;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Items that arrive while a batch is in flight form the next one, so one commit serves many and none waits for a timer. */
export class GroupCommit<Item, Result> {
  private readonly queue: Waiting<Item, Result>[] = [];
  private inFlight = 0;

  constructor(
    private readonly commit: (items: Item[]) => Promise<Result[]>,
    /** Whether an error proves that its batch changed nothing. */
    private readonly rolledBack: (error: unknown) => boolean,
  ) {}

  submit(item: Item): Promise<Result> {
    if (this.queue.length >= LIMITS.waitingEvents) {
      throw refuseRequest('unavailable');
    }
    return new Promise((resolve, reject) => {
      this.queue.push({ item, resolve, reject });
      if (this.inFlight < MAX_IN_FLIGHT) {
        void this.drain();
      }
    });
  }

  private async drain(): Promise<void> {
    this.inFlight++;
    // Requests that have already arrived are read first, so they join the batch.
    await endOfTurn();
    while (this.queue.length > 0) {
      await this.run(this.queue.splice(0, MAX_BATCH));
      await endOfTurn();
    }
    this.inFlight--;
  }

  private async run(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await this.commit(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1 || !this.rolledBack(error)) {
        batch.forEach(({ reject }) => reject(error));
        return;
      }
      for (const waiting of batch) {
        await this.run([waiting]);
      }
    }
  }
}
