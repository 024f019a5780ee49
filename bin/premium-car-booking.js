#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { SetupError } from '../server/platform/problem.js';
import { checkMarkets } from './checkMarkets.js';
import { reconcile, serve } from './launch.js';

const USAGE = `Usage: premium-car-booking [--api-only]
       premium-car-booking reconcile [--restored]
       premium-car-booking check-markets FILE

Starts the API, the sandbox and the app for browsers. --api-only leaves the app out.
With NODE_ENV=production, starts the API alone, on real services.

reconcile compares the rides with the card gateway's ledger, adopts what the gateway
holds, and exits with 1 on a difference that it could not settle. After a restore it
also ends earlier sign-ins and share links. --restored says that there has been one, since
a copy of the database's files does not show it.

check-markets names every fault in a markets file, or prints sample fares from it.

Settings: PORT, SANDBOX_PORT, DATA_DIR, DATABASE_URL, SANDBOX_URL, SANDBOX_DISPATCH; more in docs/deployment.md.`;

const { values, positionals } = parseArgs({ strict: false });
const { 'api-only': apiOnly, restored, ...others } = values;
const isReconcile = String(positionals) === 'reconcile';
const isCheck = positionals[0] === 'check-markets' && positionals.length === 2;
const isUnknown = (positionals.length > 0 && !isReconcile && !isCheck) || (restored && !isReconcile);
if (isUnknown || Object.keys(others).length > 0) {
  console.log(USAGE);
  process.exit(others.help || others.h ? 0 : 2);
}

try {
  if (isCheck) process.exit(checkMarkets(positionals[1]));
  if (isReconcile) process.exit(await reconcile(process.env, Boolean(restored)));
  const close = await serve(process.env, !apiOnly);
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
