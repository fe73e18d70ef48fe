import { refuseRequest } from '../http/refusals';
import { LIMITS } from '../limits';

const MAX_IN_FLIGHT = 2;
const WORTH_OVERLAPPING = 20;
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
  private scheduled?: NodeJS.Immediate;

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

  /** Requests that have already arrived are read first, so they join the batch. */
  private schedule(): void {
    this.scheduled ??= setImmediate(() => {
      this.scheduled = undefined;
      void this.startBatch();
    });
  }

  /** A batch costs as much as six items, so a second one starts only when it is worth it. */
  private async startBatch(): Promise<void> {
    if (
      this.inFlight === MAX_IN_FLIGHT ||
      this.queue.length <= this.inFlight * WORTH_OVERLAPPING
    ) {
      return;
    }
    this.inFlight++;
    await this.run(this.queue.splice(0, MAX_BATCH));
    this.inFlight--;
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
