import { fastify } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { WatchConnections } from '../gateway/watch-connections';
import type { ServerContext } from '../server-context';
import { registerAlertMetrics } from './alert-metrics';
import { registerConnectionMetrics } from './connection-metrics';

/** Serves `GET /metrics`, without authentication, if `METRICS_PORT` is set. */
export async function startMetricsServer(context: ServerContext, watchConnections: WatchConnections): Promise<void> {
  const { config, metricsRegistry: registry } = context;
  if (config.METRICS_PORT === undefined) return;

  collectDefaultMetrics({ register: registry });
  registerConnectionMetrics(registry, context, watchConnections);
  registerAlertMetrics(registry, context);

  const server = fastify();
  server.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  await server.listen({ host: config.METRICS_HOST, port: config.METRICS_PORT });
  context.addShutdownStep(() => server.close());
}
