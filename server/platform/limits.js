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
  // What all pairs share. A pair's first of the day has a reserve, which a few addresses cannot drain.
  firstCodesPerEmail: { most: 100, per: DAY },
  laterCodesPerEmail: { most: 50, per: DAY },
  firstGuessesPerEmail: { most: 124, per: DAY },
  laterGuessesPerEmail: { most: 125, per: DAY },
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
    Object.entries(PACES).map(([name, { most, per }]) => [
      name,
      new RateLimiterMemory({ points: most, duration: per / SECOND }),
    ]),
  );

  /** @param {string} text Counters outlive the erasure of a rider, so their keys are hashed. */
  const hashed = (text) => hash('sha256', `${text} ${secret}`, 'base64url');

  /** @type {(name: Quota, subject: Subject) => string} */
  const keyOf = (name, subject) =>
    (typeof subject === 'string' ? '' : hashed(subject[0])) + hashed(`${name} ${subject}`);

  /** @type {(name: Quota, subject: Subject, cost: number) => ReturnType<typeof count>} */
  const use = (name, subject, cost) =>
    count(owner, { key: keyOf(name, subject), cost, per: QUOTAS[name].per });

  /**
   * Counts a use, and refuses it if the quota has no room. Gives how much had been used before.
   * @param {Quota} name
   * @param {Subject} subject
   */
  async function spend(name, subject, cost = 1) {
    const { used, resetAt } = await use(name, subject, cost);
    if (used + Math.max(cost, 1) > QUOTAS[name].most) throw tooSoon(resetAt - now());
    return used;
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
      /** @type {typeof spend} */
      spend(name, subject, cost = 1) {
        spent.push([name, subject, cost]);
        return spend(name, subject, cost).catch(async (error) => {
          await giveBack();
          throw error;
        });
      },
    };
  }

  return {
    /**
     * @param {keyof typeof PACES} name
     * @param {string} subject
     */
    pace: (name, subject) =>
      limiters[name].consume(subject).catch(({ msBeforeNext }) => {
        throw tooSoon(msBeforeNext);
      }),

    spend,
    openTab,

    /** @type {(name: Quota, subject: Subject) => Promise<unknown>} Refuses if the quota is used up, without counting. */
    check: (name, subject) => spend(name, subject, 0),

    /** @type {(name: Quota, subject: Subject) => Promise<unknown>} Counts without refusing. */
    note: (name, subject) => use(name, subject, 1),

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
