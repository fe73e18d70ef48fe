import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyServerOptions } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Server } from '../buildServer';

/** A database error's other fields quote the row at fault. */
export const LOGGER: FastifyServerOptions['logger'] = {
  serializers: {
    err: ({ name, code, message, stack = '' }) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
};

function gauge(
  name: string,
  help: string,
  read: () => number | Promise<number>,
): Gauge {
  return new Gauge({
    name,
    help,
    async collect() {
      this.set(await read());
    },
  });
}

/** Logs and times each request by its route's pattern, and serves Prometheus on an address of its own. */
export async function monitor(
  { app, bank }: Server,
  host: string,
  port: number,
): Promise<void> {
  collectDefaultMetrics();
  gauge('galet_open_streams', 'Open event streams', () => app.streams.count);
  gauge(
    'galet_database_waiting',
    'Requests waiting for a connection',
    () => bank.pool.waitingCount,
  );
  gauge('galet_jobs_waiting', 'Jobs queued or waiting for a retry', () =>
    bank.jobs.countWaiting().catch(() => NaN),
  );
  const durations = new Histogram({
    name: 'galet_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.02, 0.1, 0.5, 2],
  });

  app.addHook(
    'onResponse',
    (request, { statusCode: status, elapsedTime }, done) => {
      const route = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
      durations.observe({ route, status }, elapsedTime / 1000);
      // Accepted processor events are on record in the database.
      if (status !== 200 || route !== 'POST /processor/events') {
        request.log.info(
          {
            route,
            status,
            ms: Math.round(elapsedTime),
            login: request.session?.loginId,
          },
          'request',
        );
      }
      done();
    },
  );

  const metrics = createServer(async (_, response) => {
    response
      .setHeader('content-type', register.contentType)
      .end(await register.metrics());
  });
  await once(metrics.listen(port, host).unref(), 'listening');
}
