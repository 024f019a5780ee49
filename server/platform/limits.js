/** @import { Database } from './database/tables.js' */
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { DAY, HOUR, LIMITS, MINUTE, SECOND } from '../../src/shared/rules/limits.js';
import { awaitCallTime } from './callRate.js';
import { batched } from './database/batched.js';
import { epochMs } from './database/epochMs.js';
import { Problem } from './problem.js';
import { formatWait, iso } from './time.js';

/**
 * @typedef {ReturnType<typeof createLimits>} Limits
 * @typedef {keyof typeof QUOTAS} Quota
 * @typedef {string | [owner: string, ...rest: string[]]} Subject The counters of one owner can be lifted together.
 * @typedef {ReturnType<Limits['openTab']>} Tab
 * @typedef {{ key: string, cost: number, per: number }} Use
 */

/** These only protect a server from being swamped, so each server counts for itself. */
export const PACES = {
  strangersPerAddress: { most: 600, per: MINUTE },
  passkeyCallsPerAddress: { most: 1200, per: MINUTE },
  alertsPerAddress: { most: 6000, per: MINUTE },
  viewsPerAddress: { most: 1200, per: MINUTE },
  requestsPerRider: { most: 1200, per: MINUTE },
  searchesPerRider: { most: 60, per: MINUTE },
  statementsPerRider: { most: 60, per: MINUTE },
  quotesPerRider: { most: 120, per: MINUTE },
};

/** These protect accounts, cards and the operator's bills, so PostgreSQL counts for all servers. */
export const QUOTAS = {
  codesPerAddress: { most: 500, per: HOUR },
  guessesPerAddress: { most: 1000, per: HOUR },
  // A pair is an email and a network address, so that a stranger uses up only a share of their own.
  codesPerPair: { most: 5, per: 15 * MINUTE },
  codesPerPairDaily: { most: 20, per: DAY },
  guessesPerPairDaily: { most: 50, per: DAY },
  // The pairs of one email and one site together.
  codesPerSiteDaily: { most: 30, per: DAY },
  guessesPerSiteDaily: { most: 75, per: DAY },
  // What all sites share. A site's first of the day has a reserve, which a few of them cannot drain.
  firstCodesPerEmail: { most: 100, per: DAY },
  laterCodesPerEmail: { most: 50, per: DAY },
  firstGuessesPerEmail: { most: 110, per: DAY },
  laterGuessesPerEmail: { most: 110, per: DAY },
  // What the devices that have signed in before share.
  knownGuessesPerEmail: { most: 25, per: DAY },
  addressChangesPerRider: { most: 20, per: DAY },
  passkeysPerRider: { most: 30, per: DAY },
  questionsPerRider: { most: 10, per: DAY },
  messagesPerRider: { most: LIMITS.messagesPerMinute, per: MINUTE },
  holdsPerEmail: { most: 60, per: MINUTE },
  cardsPerEmail: { most: 20, per: HOUR },
  cardsPerAddress: { most: 200, per: HOUR },
  declinesPerEmail: { most: 10, per: HOUR },
  declinesPerAddress: { most: 30, per: HOUR },
  searchesPerEmailDaily: { most: 1000, per: DAY },
  flightLookupsPerEmailDaily: { most: 300, per: DAY },
  flightsPerRiderDaily: { most: 600, per: DAY },
  quotesPerEmailDaily: { most: 2000, per: DAY },
};

/**
 * One IPv6 subscriber has a whole /64 to choose addresses from.
 * @param {string} ip
 */
export function networkOf(ip) {
  if (!ip.includes(':') || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * An IPv6 subscriber can be given up to a /48. An IPv4 address is a site of its own.
 * @param {string} network
 */
export const siteOf = (network) => network.replace(/(\d+:\d+:\d+):\d+$/, '$1');

/** A /48 may also be thousands of a carrier's phones, so it has more than one network's share. */
const SHARES_PER_SITE = 10;

/**
 * A limit by address counts for the network and then for its site, so that one network cannot spend its site's.
 * @template {Subject} Counted
 * @param {string} name
 * @param {Counted} subject
 * @returns {{ subject: Counted | string, shares: number }[]}
 */
function countersOf(name, subject) {
  const site = name.endsWith('PerAddress') ? siteOf(String(subject)) : subject;
  return [{ subject, shares: 1 }, ...(site === subject ? [] : [{ subject: site, shares: SHARES_PER_SITE }])];
}

/** @param {number} ms */
function tooSoon(ms) {
  const retryAfter = Math.max(1, Math.ceil(ms / SECOND));
  const message = `Too many tries. Try again ${formatWait('en', retryAfter)}`;
  return new Problem('RATE_LIMITED', { retryAfter, message });
}

/**
 * Gives each use its counter as it stood before that use.
 * @type {(owner: { db: Database, now: () => number }, use: Use) => Promise<{ used: number, resetAt: number }>}
 */
const count = batched(async ({ db, now }, uses) => {
  const at = iso(now());
  /** @type {Map<string, { key: string, used: number, per: number }>} */
  const totals = new Map();
  for (const { key, cost, per } of uses) {
    const total = totals.get(key);
    if (total) total.used += cost;
    else totals.set(key, { key, used: cost, per });
  }
  // Rows are taken in one order, so that two servers cannot deadlock.
  /** @type {import('kysely').RawBuilder<{ key: string, used: number, resetAt: number }>} */
  const upsert = sql`
    insert into "limits" as old ("key", "used", "resetAt")
    select "key", "used", ${at}::timestamptz + "per" * interval '1 millisecond'
    from json_to_recordset(${JSON.stringify([...totals.values()])}) as uses ("key" text, "used" integer, "per" float8)
    order by "key"
    on conflict ("key") do update set
      "used" = excluded."used" + case when old."resetAt" > ${at} then old."used" else 0 end,
      "resetAt" = case when old."resetAt" > ${at} then old."resetAt" else excluded."resetAt" end
    returning "key", "used", ${epochMs('resetAt')} as "resetAt"`;
  const counters = new Map((await upsert.execute(db)).rows.map((row) => [row.key, row]));
  return uses
    .toReversed()
    .map(({ key, cost }) => {
      const counter = /** @type {{ used: number, resetAt: number }} */ (counters.get(key));
      return { used: (counter.used -= cost), resetAt: counter.resetAt };
    })
    .reverse();
});

/**
 * @param {Database} db
 * @param {() => number} now
 * @param {string} secret
 */
export function createLimits(db, now, secret) {
  const owner = { db, now };
  const limiters = Object.fromEntries(
    Object.entries(PACES).flatMap(([name, { most, per }]) =>
      [1, SHARES_PER_SITE].map((shares) => [
        `${name} ${shares}`,
        new RateLimiterMemory({ points: most * shares, duration: per / SECOND }),
      ]),
    ),
  );

  /** @param {string} text Counters outlive the erasure of a rider, so their keys are hashed. */
  const hashed = (text) => hash('sha256', `${text} ${secret}`, 'base64url');

  /** @type {(name: Quota, subject: Subject) => string} */
  const keyOf = (name, subject) =>
    (typeof subject === 'string' ? '' : hashed(subject[0])) + hashed(`${name} ${subject}`);

  /** @type {(name: Quota, subject: Subject, cost: number) => ReturnType<typeof count>} */
  const use = (name, subject, cost) =>
    count(owner, { key: keyOf(name, subject), cost, per: QUOTAS[name].per });

  /** @type {(name: Quota, counter: ReturnType<typeof countersOf>[0], cost: number) => Promise<number>} */
  async function spendFrom(name, { subject, shares }, cost) {
    const { used, resetAt } = await use(name, subject, cost);
    if (used + Math.max(cost, 1) > QUOTAS[name].most * shares) throw tooSoon(resetAt - now());
    return used;
  }

  /**
   * Counts a use, and refuses it if the quota has no room. Gives how much had been used before.
   * @param {Quota} name
   * @param {Subject} subject
   * @param {Parameters<typeof use>[]} [spent] Gains what is counted.
   */
  async function spend(name, subject, cost = 1, spent = []) {
    const used = [];
    for (const counter of countersOf(name, subject)) {
      spent.push([name, counter.subject, cost]);
      used.push(await spendFrom(name, counter, cost));
    }
    return used[0];
  }

  /** For an attempt that draws on several quotas, and costs none of them anything if one refuses it. */
  function openTab() {
    /** @type {Parameters<typeof use>[]} */
    const spent = [];
    const giveBack = () =>
      Promise.all(
        spent.splice(0).map(([name, subject, cost]) =>
          db
            .updateTable('limits')
            .set({ used: sql`greatest("used" - ${cost}, 0)` })
            .where('key', '=', keyOf(name, subject))
            .execute(),
        ),
      );
    return {
      giveBack,
      /** @type {(name: Quota, subject: Subject, cost?: number) => Promise<number>} */
      spend: (name, subject, cost = 1) =>
        spend(name, subject, cost, spent).catch(async (error) => {
          await giveBack();
          throw error;
        }),
    };
  }

  return {
    /**
     * @param {keyof typeof PACES} name
     * @param {string} subject
     */
    async pace(name, subject) {
      for (const counter of countersOf(name, subject)) {
        await limiters[`${name} ${counter.shares}`].consume(counter.subject).catch(({ msBeforeNext }) => {
          throw tooSoon(msBeforeNext);
        });
      }
    },

    spend,
    openTab,

    /** @type {(name: Quota, subject: Subject) => Promise<unknown>} Refuses if the quota is used up, without counting. */
    check: (name, subject) =>
      Promise.all(countersOf(name, subject).map((counter) => spendFrom(name, counter, 0))),

    /** @type {(name: Quota, subject: Subject) => Promise<unknown>} Counts without refusing. */
    note: (name, subject) =>
      Promise.all(countersOf(name, subject).map((counter) => use(name, counter.subject, 1))),

    /** @type {(name: Quota, subject: Subject) => Promise<unknown>} */
    forget: (name, subject) => db.deleteFrom('limits').where('key', '=', keyOf(name, subject)).execute(),

    /** @type {(trx: Database, owner: string) => Promise<unknown>} */
    lift: (trx, owner) =>
      trx
        .deleteFrom('limits')
        .where(sql`starts_with("key", ${hashed(owner)})`.$castTo())
        .execute(),

    /**
     * Counts one call to a paid service, and says whether the day's cap allows it.
     * @param {string} service
     * @param {number} cap
     */
    allowsCallTo: async (service, cap) =>
      (await count(owner, { key: service, cost: 1, per: DAY })).used < cap,

    /** @type {(service: string, perSecond: number) => Promise<boolean>} */
    awaitCallTime: (service, perSecond) => awaitCallTime(db, service, perSecond),

    sweep: () =>
      db
        .deleteFrom('limits')
        .where(
          'key',
          'in',
          db.selectFrom('limits').select('key').where('resetAt', '<', iso(now())).forUpdate().skipLocked(),
        )
        .execute(),
  };
}
