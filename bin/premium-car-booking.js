#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { SetupError } from '../server/problem.js';
import { launchProduction, launchSandboxed } from './launch.js';

const USAGE = `Usage: premium-car-booking [--api-only]

Starts the API, the sandbox and the app for browsers. --api-only leaves the app out.
With NODE_ENV=production, starts the API alone, on real services.

Settings: PORT, SANDBOX_PORT, DATA_DIR, DATABASE_URL, SANDBOX_DISPATCH; more in docs/deployment.md.`;

const { values, positionals } = parseArgs({ strict: false });
const { 'api-only': apiOnly, ...others } = values;
if (positionals.length > 0 || Object.keys(others).length > 0) {
  console.log(USAGE);
  process.exit(others.help || others.h ? 0 : 2);
}

try {
  const { env } = process;
  const close =
    env.NODE_ENV === 'production' ? await launchProduction(env) : await launchSandboxed(env, !apiOnly);
  /** @type {Promise<void> | undefined} */
  let closing;
  // npm passes on the signal that the terminal has sent already, so it may come twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(`Cannot start:\n${error.message}`);
  process.exit(1);
}
