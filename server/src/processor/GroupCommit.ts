import { refuseRequest } from '../http/refusals';
import { LIMITS } from '../limits';

const MAX_IN_FLIGHT = 3;
/** A batch costs as much as a few items, so a smaller one does not start beside another. */
const WORTH_OVERLAPPING = 14;
const MAX_BATCH = 256;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Items that arrive while a batch is in flight form the next one, so one commit serves many and none waits for a timer. */
export class GroupCommit<Item, Result> {
  private readonly queue: Waiting<Item, Result>[] = [];
  private readonly inFlight = { batches: 0, items: 0 };
  private scheduled = false;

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
      this.schedule();
    });
  }

  /** Items submitted back to back all join the queue first. */
  private schedule(): void {
    if (!this.scheduled) {
      this.scheduled = true;
      process.nextTick(() => {
        this.scheduled = false;
        for (let size; (size = this.nextSize()) > 0;) {
          void this.start(this.queue.splice(0, size));
        }
      });
    }
  }

  /** Batches of even size keep this process and the database busy at once. */
  private nextSize(): number {
    const waiting = this.queue.length;
    if (
      this.inFlight.batches === MAX_IN_FLIGHT ||
      (this.inFlight.batches > 0 && waiting < WORTH_OVERLAPPING)
    ) {
      return 0;
    }
    const all = waiting + this.inFlight.items;
    const share = Math.max(Math.ceil(all / MAX_IN_FLIGHT), WORTH_OVERLAPPING);
    return Math.min(
      waiting - share < WORTH_OVERLAPPING ? waiting : share,
      MAX_BATCH,
    );
  }

  private async start(batch: Waiting<Item, Result>[]): Promise<void> {
    this.inFlight.batches++;
    this.inFlight.items += batch.length;
    await this.run(batch);
    this.inFlight.batches--;
    this.inFlight.items -= batch.length;
    this.schedule();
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
