import type pg from 'pg';
import { nameOfStatement, send, type Connection, type Query } from './prepared';
import type { TableWrite } from './statements';

function joinedText(writes: TableWrite[]): string {
  let parameters = 0;
  const named = writes.map((write, index) => {
    const shift = parameters;
    parameters += write.parameters.length;
    return `write_${index} as (${write.sql.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + shift}`)})`;
  });
  return `with ${named} select`;
}

const joinedTexts = new Map<string, string>();

function joined(writes: TableWrite[]): Query {
  const key = writes.map(({ sql }) => nameOfStatement(sql)).join();
  const sql = joinedTexts.get(key) ?? joinedText(writes);
  joinedTexts.set(key, sql);
  return {
    sql,
    parameters: ([] as unknown[]).concat(
      ...writes.map(({ parameters }) => parameters),
    ),
  };
}

/** One transaction's statements, in order. Neighbouring writes to different tables leave as one statement. */
export class Pipeline {
  /** Answers come in order, so a write's failure is known before any later statement's answer. */
  failure: unknown;
  private gathered: TableWrite[] = [];
  private ended = false;

  constructor(private readonly client: pg.ClientBase) {
    this.write({ sql: 'begin', parameters: [] });
  }

  readonly send: Connection = query => {
    if (this.ended) {
      return Promise.reject(new Error('The transaction has ended'));
    }
    this.sendGathered();
    return send(this.client, query);
  };

  write(query: Query | TableWrite): void {
    if (!('table' in query)) {
      this.send(query).catch(error => (this.failure ??= error));
      return;
    }
    if (this.gathered.some(({ table }) => table === query.table)) {
      this.sendGathered();
    }
    this.gathered.push(query);
  }

  async commit(): Promise<void> {
    const outcome = this.send({ sql: 'commit', parameters: [] });
    this.ended = true;
    // After a failed statement, PostgreSQL answers a COMMIT with ROLLBACK rather than an error.
    if ((await outcome).command !== 'COMMIT') {
      throw new Error('The transaction was rolled back');
    }
  }

  async rollBack(): Promise<void> {
    this.ended = true;
    await this.client.query('rollback');
  }

  private sendGathered(): void {
    if (this.gathered.length > 0) {
      this.write(joined(this.gathered.splice(0)));
    }
  }
}
