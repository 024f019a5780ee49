/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Fastify from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import { SECOND } from '../../../src/shared/rules/limits.js';
import { SERVICES } from '../../platform/health.js';
import { JOB_NAMES } from '../../platform/jobs.js';
import { atMost } from '../../platform/time.js';
import { countMatters } from './attention.js';

const DATABASE_WAIT = 3 * SECOND;

/**
 * @param {FastifyInstance} app
 * @param {Context} context
 */
export function measureRequests(app, { health }) {
  const seconds = new Histogram({
    name: 'http_request_seconds',
    help: 'Requests, by the pattern of their route',
    labelNames: ['method', 'route', 'status'],
    registers: [health.registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    seconds.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / SECOND);
    done();
  });
}

/**
 * What the database knows is the same from every server. Without it, the rest is still served.
 * @param {Context} context
 */
export function buildMetricsApp(context) {
  const { db, health } = context;
  const { registry } = health;
  collectDefaultMetrics({ register: registry });
  /** @type {(name: string, help: string, ...labelNames: string[]) => Gauge} */
  const gauge = (name, help, ...labelNames) => new Gauge({ name, help, labelNames, registers: [registry] });
  const databaseUp = gauge('database_up', 'Whether the database answered this scrape');
  const oldestJob = gauge(
    'oldest_job_age_seconds',
    'Since the oldest job that is due or failing was made',
    'queue',
  );
  const attention = gauge('needs_attention', "The counts on the desk's first page", 'matter');
  const serviceDown = gauge('service_down', 'Whether an outside service is down', 'service');

  async function read() {
    /** @type {import('kysely').RawBuilder<{ name: string, age: number }>} */
    const ages = sql`
      select name, extract(epoch from now() - min(case when retry_count = 0 and state = 'created' then start_after else created_on end))::float as age
      from pgboss.job where state in ('retry', 'active') or (state = 'created' and start_after <= now()) group by name`;
    const [jobs, counts, down] = await Promise.all([
      ages.execute(db),
      countMatters(context),
      db.selectFrom('services').select('name').where('isDown', '=', true).execute(),
    ]);
    for (const queue of JOB_NAMES)
      oldestJob.set({ queue }, jobs.rows.find(({ name }) => name === queue)?.age ?? 0);
    for (const [matter, count] of Object.entries(counts))
      attention.set({ matter: matter.toLowerCase() }, count);
    for (const service of Object.keys(SERVICES))
      serviceDown.set({ service }, Number(down.some(({ name }) => name === service)));
  }

  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    for (const each of [oldestJob, attention, serviceDown]) each.reset();
    const answer = read().then(
      () => 1,
      () => 0,
    );
    databaseUp.set((await atMost(DATABASE_WAIT, answer)) ?? 0);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
