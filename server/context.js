/**
 * What features need from the running server.
 *
 * @typedef {object} Context
 * @property {import('./settings/read.js').Settings} settings
 * @property {() => number} now
 * @property {import('pino').Logger} log
 * @property {import('./database/tables.js').Database} db
 * @property {import('./jobs/queue.js').JobQueue} jobs
 * @property {import('async-lock')} locks Keyed by ride or rider id, and held across gateway calls.
 * @property {import('./http/rateLimits.js').RateLimits} limits
 * @property {import('./markets/load.js').Market[]} markets
 * @property {import('./auth/sessions.js').Sessions} sessions
 * @property {import('./tracking/tracker.js').Tracker} tracker
 * @property {import('./payments/gateway.js').Gateway} gateway
 * @property {import('./mail/mailer.js').Mailer} mailer
 * @property {import('./http/client.js').HttpClient} http
 */

export {};
