import { Socket } from 'node:net';
import type pg from 'pg';
import { endOfTurn } from '../time/turns';
import { send, type Connection } from './prepared';

const MOST_PER_LEASE = 16;

/** Statements sent one after another leave in one system call, which costs more than most of them do. */
export class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

interface Lease {
  client: Promise<pg.PoolClient>;
  users: number;
  failed: boolean;
}

/** For statements outside transactions: those of one turn of the event loop share a connection and a round trip. */
export function sharedConnection(pool: pg.Pool): Connection {
  let gathering: Lease | undefined;

  function newLease(): Lease {
    const client = endOfTurn().then(() => {
      gathering = undefined;
      return pool.connect();
    });
    return { client, users: 0, failed: false };
  }

  return async query => {
    const lease =
      gathering && gathering.users < MOST_PER_LEASE ? gathering : newLease();
    gathering = lease;
    lease.users++;
    const client = await lease.client;
    try {
      return await send(client, query);
    } catch (error) {
      lease.failed = true;
      throw error;
    } finally {
      if (--lease.users === 0) {
        client.release(lease.failed);
      }
    }
  };
}
