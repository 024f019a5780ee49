/** @import { Context } from './context.js' */
import { loadMarkets } from './features/markets/load.js';
import { TOPICS } from './features/notices/topics.js';
import { NEWS_CHANNEL } from './features/rides/store.js';
import { upgradeOnRead } from './features/rides/upgrade.js';
import { createWatchers } from './features/tracking/watchers.js';
import { openDatabase } from './platform/database/open.js';
import { createHealth } from './platform/health.js';
import { openJobs } from './platform/jobs.js';
import { createLeases, RENEW_EVERY } from './platform/leases.js';
import { createLimits } from './platform/limits.js';
import { createLog } from './platform/log.js';
import { repeat } from './platform/repeat.js';
import { createStopwatches } from './platform/stopwatches.js';
import { createUptime } from './platform/uptime.js';
import { connectServices } from './services/connect.js';
import { createHttpClient } from './services/httpClient.js';

/** @typedef {{ now?: () => number, steadyNow?: () => number, log?: import('pino').Logger }} Surroundings */

/**
 * Opens the database and the outside services. It serves nothing and runs no jobs.
 * @param {import('./platform/settings/read.js').Settings} settings
 * @param {Surroundings} [surroundings]
 */
export async function assemble(
  settings,
  { now = Date.now, steadyNow = () => performance.now(), log = createLog() } = {},
) {
  const markets = loadMarkets(settings.marketsFile);
  const database = await openDatabase(settings);
  const db = database.db.withPlugin(upgradeOnRead);
  const http = createHttpClient();
  const limits = createLimits(db, now, settings.authSecret);
  const health = createHealth();
  const watchers = createWatchers();
  await database.listen(NEWS_CHANNEL, watchers.listener);

  const leases = createLeases(db);
  const closing = new AbortController();
  const renew = () => leases.renew().catch((error) => log.warn({ error }, 'leases not renewed'));
  void repeat(RENEW_EVERY, renew, closing.signal);

  /** @type {Context} */
  const context = {
    settings,
    now,
    publicUrl: () => settings.publicUrl || null,
    log,
    db,
    leases,
    limits,
    markets,
    topics: TOPICS,
    watchers,
    jobs: await openJobs(db, leases, log),
    stopwatches: createStopwatches(steadyNow),
    uptime: createUptime(db, now),
    health,
    ...connectServices(settings, { http, limits, health }),
  };
  return {
    context,
    async close() {
      closing.abort();
      await context.jobs.close();
      await http.close();
      await database.close();
    },
  };
}
