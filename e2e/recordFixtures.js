// Records what this version stores, for later ones to open: `node e2e/recordFixtures.js`, once, at a release.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { DAY, HOUR, MINUTE } from '../src/shared/rules/limits.js';
import { addPasskey, createAuthenticator } from '../test/support/authenticator.js';
import { eventually, ok } from '../test/support/clients.js';
import { runSql } from '../test/support/database.js';
import { signInAtDesk, STAFF } from '../test/support/desk.js';
import { HANEDA, HEATHROW_5, SAVOY, TOKYO_STATION } from '../test/support/places.js';
import { postgresProgram, startPostgres } from '../test/support/postgres.js';
import { startStack } from '../test/support/stack.js';
import { launchBrowser } from './support/browser.js';
import { returningRider, signedInPhone } from './support/phone.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const folder = new URL(`../test/fixtures/${version}/`, import.meta.url);
const write = (path, value) => writeFileSync(new URL(path, folder), `${JSON.stringify(value, null, 2)}\n`);
// Fails if the release has its fixtures already.
mkdirSync(folder);

const postgres = await startPostgres();
process.on('exit', postgres.remove);
const stack = await startStack({ web: true, env: { DATABASE_URL: postgres.url, DESK_STAFF: STAFF[0] } });

async function drive(ride, ...events) {
  for (const event of events)
    await ok(stack.dispatch(ride, typeof event === 'string' ? { status: event } : event));
  await stack.drain();
  return ride;
}
async function booked(rider, trip, details, ...events) {
  const ride = await rider.book(trip, details);
  await stack.drain();
  return drive(ride, ...events);
}

const leaver = await stack.signUp();
await booked(leaver, {}, {}, 'ASSIGNED', 'COMPLETED');
await ok(leaver.api('POST', '/me/deletion'));
await stack.advance(DAY + MINUTE);

const profile = { firstName: 'Eleanor', lastName: 'Vance', billingDetails: 'Hill House Ltd\n1 Example Row' };
const rider = await returningRider(stack, { email: 'rider@example.com', profile });
await ok(addPasskey(stack, rider, createAuthenticator(), 'Phone'));
await ok(rider.api('POST', '/me/devices', { token: 'a-token', platform: 'ios' }));
await ok(rider.api('PATCH', '/me/notifications', { enRoute: false }));

const done = await booked(rider, {}, {}, 'ASSIGNED', { message: 'At the side door' }, 'COMPLETED');
await drive(done, { extras: [{ kind: 'TOLL', amount: 694 }] });
await ok(rider.api('PATCH', `/reservations/${done.id}/receipt`, { expenseReference: 'PO 4711' }));
const question = { id: crypto.randomUUID(), kind: 'CHARGE', text: 'Which toll?' };
await ok(rider.api('POST', `/reservations/${done.id}/questions`, question));
await stack.advance(2 * HOUR);
await (await signInAtDesk(stack)).act(done, 'refund', { amount: '10' });
await ok(rider.cancel(await booked(rider, { pickup: TOKYO_STATION, dropoff: HANEDA }, {}, 'ASSIGNED'), 6000));

const landing = Math.ceil((stack.now() + 20 * HOUR) / HOUR) * HOUR;
const at = (minutes) => new Date(landing + minutes * MINUTE).toISOString();
const flight = { ident: 'BA7178', destination: 'LHR', terminal: '5', scheduledIn: at(0) };
await ok(stack.sandbox('POST', '/flights', flight));
const guest = { passengerName: 'Grace Hopper', passengerPhone: '+12125550147', flightNumber: flight.ident };
const met = await booked(rider, { pickup: HEATHROW_5, dropoff: SAVOY, pickupAt: at(30) }, guest, 'ASSIGNED');
await ok(stack.sandbox('POST', '/flights', { ...flight, estimatedIn: at(25) }));
await stack.drain();
const { url } = await ok(rider.api('POST', `/reservations/${met.id}/share`));

const browser = await launchBrowser();
const phone = await signedInPhone(browser, stack, rider);
await phone.page.goto(`${stack.apiUrl}/app/reservations/past`);
const storage = await eventually(async () => {
  const { 'rider-token': token, ...stored } = await phone.page.evaluate(() => ({ ...localStorage }));
  if (![done.id, met.id, 'Heathrow'].every((part) => stored['persist:saved'].includes(part)))
    throw new Error('Not stored');
  return stored;
});
await browser.close();

for (const service of ['dispatch', 'smtp']) await stack.fault({ service, mode: 'refuse' });
const undelivered = await rider.book({ pickupAt: stack.ahead(3 * DAY) });
const paths = [
  ...['', '/places', '/payment-methods', '/passkeys', '/guests', '/notifications', '/statements'].map(
    (path) => `/me${path}`,
  ),
  ...['upcoming', 'past'].map((scope) => `/reservations?scope=${scope}`),
  ...['messages', 'questions'].map((list) => `/reservations/${done.id}/${list}`),
];
const replies = Object.fromEntries(
  await Promise.all(paths.map(async (path) => [path, await ok(rider.api('GET', path))])),
);
const takenAt = new Date(stack.now()).toISOString();
await eventually(async () => {
  if (stack.logLines.filter((line) => line.includes(undelivered.id)).length < 2) throw new Error('Not tried');
});
await stack.close();
// A failed job keeps its stack, with this machine's paths.
await runSql(postgres.url, 'update pgboss.job set output = null');

const dump = execFileSync(postgresProgram('pg_dump'), ['--inserts', '--no-owner', postgres.url], {
  encoding: 'utf8',
});
writeFileSync(new URL('database.sql', folder), dump.replace(/^(--.*|\\.*)?\n/gm, ''));
copyFileSync(stack.context.settings.marketsFile, new URL('markets.yaml', folder));
const sharedPath = new URL(url).pathname;
write('replies.json', {
  takenAt,
  token: rider.token,
  undeliveredRideId: undelivered.id,
  sharedPath,
  replies,
});
write(`../../app/fixtures/storage-${version}.json`, storage);
