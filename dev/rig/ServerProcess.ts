import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { overHttp, type Transport } from '../actors/transports';

export const AS_A_PROXY = { 'x-forwarded-proto': 'https' };
const KEPT_LOG_LENGTH = 100_000;

/** What `npm start` runs. */
export class ServerProcess {
  readonly url: string;
  readonly transport: Transport;
  /** The end of what it has printed. */
  log = '';
  private child?: ChildProcess;
  private exited: Promise<unknown[]> = Promise.resolve([]);

  constructor(private readonly environment: Record<string, string>) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
    this.transport = overHttp(this.url, AS_A_PROXY);
  }

  async start(): Promise<void> {
    const child = spawn(process.execPath, ['server/dist/main.js'], {
      env: { ...process.env, ...this.environment },
    });
    this.child = child;
    const kill = (): boolean => child.kill('SIGKILL');
    process.once('exit', kill);
    this.exited = once(child, 'close').finally(() => process.off('exit', kill));
    for (const output of [child.stdout, child.stderr]) {
      output.on(
        'data',
        text =>
          (this.log =
            (this.log.length > 2 * KEPT_LOG_LENGTH
              ? this.log.slice(-KEPT_LOG_LENGTH)
              : this.log) + text),
      );
    }
    while (!(await fetch(`${this.url}/health`).catch(() => null))?.ok) {
      if (child.exitCode !== null) {
        await this.exited;
        throw new Error(
          `The server stopped before it was ready:\n${this.log.slice(-2000)}`,
        );
      }
      await sleep(50);
    }
  }

  /** Gives the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown> {
    this.child?.kill(signal);
    return (await this.exited)[0];
  }

  async metric(name: string): Promise<number> {
    const text = await (
      await fetch(`http://127.0.0.1:${this.environment.METRICS_PORT}/metrics`)
    ).text();
    return Number(new RegExp(`^${name} (.+)$`, 'm').exec(text)?.[1]);
  }
}
