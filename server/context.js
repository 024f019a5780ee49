/**
 * What features need from the running server.
 *
 * @typedef {object} Context
 * @property {import('./platform/settings/read.js').Settings} settings
 * @property {() => number} now
 * @property {() => string | null} publicUrl Where others reach the API, if that is known.
 * @property {import('pino').Logger} log
 * @property {import('./platform/database/tables.js').Database} db
 * @property {import('./platform/health.js').Health} health
 * @property {import('./platform/jobs.js').Jobs} jobs
 * @property {import('./platform/leases.js').Leases} leases
 * @property {import('./platform/limits.js').Limits} limits
 * @property {import('./platform/stopwatches.js').Stopwatches} stopwatches
 * @property {import('./platform/uptime.js').Uptime} uptime
 * @property {import('./services/braintree/gateway.js').Gateway} gateway
 * @property {import('./services/dispatch.js').Dispatch} dispatch
 * @property {import('./services/fcm.js').Fcm | null} fcm Null until the operator sets push up.
 * @property {import('./services/aeroApi/client.js').AeroApi | null} aeroApi Null without a key.
 * @property {import('./services/googleRoutes.js').Roads} roads
 * @property {import('./services/mailer.js').Mailer} mailer
 * @property {import('./services/openCage.js').Geocoder} geocoder
 * @property {import('./features/markets/load.js').Market[]} markets
 * @property {import('./features/notices/topic.js').Topics} topics
 * @property {import('./features/tracking/watchers.js').Watchers} watchers
 */

export {};
