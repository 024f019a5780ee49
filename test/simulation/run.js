// Riders book, edit and cancel at once while everything around the server fails, and then the books
// are audited. The seed fixes what everyone tries and which calls fail; the timing between them varies.
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { seededRandom } from '../../sandbox/random.js';
import { DAY, HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { inParallel } from '../support/processes.js';
import { audit } from './audit.js';
import { auditDocuments, auditExport } from './auditAccounts.js';
import { auditFlightCalls } from './auditFlights.js';
import { auditMail } from './auditMail.js';
import { bankVisits } from './bank.js';
import { openTimetable } from './flights.js';
import { landFlights } from './landing.js';
import { unanswered } from './requests.js';
import { restoreBackup } from './restore.js';
import { createStory, DISTANT } from './story.js';
import { deskActs } from './staff.js';
import { startWorld } from './world.js';

const RIDERS = 400;
const AT_ONCE = 48;
const DEATH_POINTS = ['hold', 'capture', 'void', 'findByOrder', 'commitWith'].flatMap((step) => [
  `after ${step}`,
  `before ${step}`,
]);

const { values } = parseArgs({
  options: {
    rides: { type: 'string', default: '600' },
    kills: { type: 'string', default: String(DEATH_POINTS.length) },
    freezes: { type: 'string', default: '2' },
    restarts: { type: 'string', default: '1' },
    seed: { type: 'string', default: '1' },
    'break-recovery': { type: 'boolean', default: false },
  },
});
const [rides, kills, freezes, restarts, seed] = ['rides', 'kills', 'freezes', 'restarts', 'seed'].map(
  (name) => Number(values[name]),
);
const rolloutFaults = [];

async function signUpRiders(world) {
  return inParallel(RIDERS, 8, async (index) => {
    const rider = await world.signUp();
    const nonces = [
      'fake-valid-mastercard-nonce',
      'fake-valid-amex-nonce',
      ...(index % 5 ? [] : ['fake-declines-on-sale-nonce']),
      ...(index % 7 ? [] : ['fake-challenge-nonce']),
    ];
    return Object.assign(rider, {
      cards: [rider.card, ...(await Promise.all(nonces.map((nonce) => rider.addCard(nonce))))],
    });
  });
}

/** Books until there are enough rides and every disaster has struck, spread evenly over them. */
async function storm(world, timetable, riders) {
  const stories = [];
  let booked = 0;
  let disastersOver = false;

  async function ride() {
    while (booked < rides || !disastersOver) {
      const story = createStory(
        world,
        timetable,
        riders[stories.length % RIDERS],
        seededRandom(seed * 1e6 + stories.length),
      );
      stories.push(story);
      await story.begin();
      if (story.booked) booked += 1;
    }
  }
  async function rollOut() {
    const from = Date.now();
    await world.rollOutUpgrade();
    await sleep(1000);
    rolloutFaults.push(
      ...unanswered.filter((sentAt) => sentAt >= from).map(() => 'request failed in a rolling restart'),
    );
  }
  async function strike() {
    const pointAt = (index) => DEATH_POINTS[index % DEATH_POINTS.length];
    const spread = (count, disaster) =>
      Array.from({ length: count }, (_, index) => [(index + 0.5) / count, () => disaster(index)]);
    const disasters = [
      [0, rollOut],
      ...spread(kills, (index) => world.killAt(pointAt(index))),
      ...spread(freezes, (index) => world.freezeAt(pointAt(index))),
      ...spread(restarts, world.restartDatabase),
    ]
      .sort(([a], [b]) => a - b)
      .map(([, disaster]) => disaster);
    for (const [index, disaster] of disasters.entries()) {
      while (booked < (rides * (index + 1)) / (disasters.length + 1)) await sleep(20);
      await disaster();
    }
    disastersOver = true;
  }
  await Promise.all([strike(), ...Array.from({ length: AT_ONCE }, ride)]);
  return stories;
}

async function answerBanks(world, stories, options) {
  const ids = await world.awaitingBank();
  const asked = stories.filter(({ id }) => ids.has(id));
  await inParallel(asked.length, AT_ONCE, (index) => asked[index].answerBank(options));
}

/** Lets lost holds be given up, declined cards be tried again and riders answer their banks, then audits. */
async function settleAndAudit(world, stories) {
  await world.calm();
  for (const pause of [11 * MINUTE, HOUR + MINUTE, 6 * HOUR + MINUTE]) {
    await answerBanks(world, stories, { determined: true });
    await world.advance(pause);
  }
  return audit(world, stories);
}

function tally(items) {
  const counts = {};
  for (const item of items) counts[item] = (counts[item] ?? 0) + 1;
  return Object.entries(counts)
    .map(([item, count]) => `${count} ${item}`)
    .join(', ');
}

const world = await startWorld({ seed, breakRecovery: values['break-recovery'] });
try {
  const riders = await signUpRiders(world);
  await world.startShift();
  await world.misbehave();
  const timetable = openTimetable(world);
  const stories = await storm(world, timetable, riders);
  const first = await settleAndAudit(world, stories);

  await world.misbehave();
  const correcting = inParallel(stories.length, AT_ONCE, (index) => stories[index].correctLate());
  await Promise.all([correcting, world.killAt('after refund', correcting)]);
  // A refund that is stalled for seconds while the clock jumps would land a month late, which no gateway does.
  await world.calm();
  await world.misbehave();
  await world.makeBanksWary();
  await world.advance(DISTANT - DAY);
  // Extras that nobody reviewed have been dropped by now.
  for (const story of stories) story.extrasInReview = false;
  await answerBanks(world, stories);
  const renewed = await settleAndAudit(world, stories);
  const waiting = renewed.rides.filter(({ status }) => isOpen(status));
  const unheld = waiting.filter(
    (ride) => !world.isCursed(ride) && ride.charge.paymentStatus !== 'AUTHORIZED',
  );

  const landingFaults = await landFlights(world, stories);
  await world.misbehave();
  const distant = stories.filter((story) => story.booked && story.distant);
  await inParallel(distant.length, AT_ONCE, (index) => distant[index].finish());
  const ended = await settleAndAudit(world, stories);

  // The rides that failed throughout must come right too, once the gateway takes them again.
  world.liftCurses();
  const last = await settleAndAudit(world, stories);

  const mail = await auditMail(world, riders, last);
  const flightCalls = await auditFlightCalls(world, timetable.all);
  await world.startShift();
  const [exportFaults, documents] = [await auditExport(world, last.ledger), await auditDocuments(world)];

  const recent = Array.from({ length: Math.ceil(rides / 10) }, (_, index) =>
    createStory(world, timetable, riders[index % RIDERS], seededRandom(-(seed * 1e6 + index)), {
      isRecent: true,
    }),
  );
  const restored = await restoreBackup(world, {
    earlier: stories,
    recent,
    settleAndAudit: (all) => settleAndAudit(world, all),
  });
  const faults = [
    ...new Set([...first.faults, ...renewed.faults, ...ended.faults, ...last.faults]),
    ...exportFaults,
    ...documents.faults,
    ...restored.faults,
    ...landingFaults,
    ...flightCalls.faults,
    ...mail.faults,
    ...rolloutFaults,
    ...unheld.map(({ id }) => `hold not renewed: ${id}`),
  ];
  console.log(
    `Seed ${seed}: ${stories.length} Confirms, ${last.rides.length} rides, ${kills} kills, ${freezes} freezes, ${restarts} database crashes`,
  );
  console.log(`Rides: ${tally(last.rides.map(({ status }) => status))}; ${waiting.length} holds renewed`);
  console.log(
    `Ledger: ${tally(last.ledger.map(({ type, status }) => (type === 'credit' ? 'refunds' : status)))}`,
  );
  for (const occasion of new Set(bankVisits.map((visit) => visit.occasion))) {
    const visits = bankVisits.filter((visit) => visit.occasion === occasion);
    console.log(`3-D Secure, ${occasion}: ${tally(visits.map(({ outcome }) => outcome))}`);
  }
  const guests = last.rides.filter(({ passengerName }) => passengerName !== null).length;
  const [written, answers] = ['written', 'answers'].map(
    (field) => stories.flatMap((story) => story[field]).length,
  );
  console.log(`${guests} rides for guests; ${written} messages from riders, ${answers} from chauffeurs`);
  const onFlights = stories.filter((story) => story.booked && story.flight);
  console.log(
    `${onFlights.length} rides on ${timetable.all.length} flights, with at most ${flightCalls.most} calls for one`,
  );
  console.log(
    `Rides by their flight's landing: ${tally(onFlights.filter(({ distant }) => distant).map(({ flight }) => flight.fate))}`,
  );
  console.log(`Mail: ${mail.sent} sent, and ${mail.repeated} of them again`);
  console.log(`Desk: ${tally(deskActs)}`);
  console.log(`${documents.count} invoices and credit notes`);
  console.log(
    `Restore: over ${recent.filter(({ booked }) => booked).length} more rides, of which ${restored.held} waited for the desk`,
  );
  const cursed = stories.filter((story) => story.booked && story.cursed).length;
  console.log(
    `Most gateway calls for a ride: ${last.mostCalls.usual}, and ${last.mostCalls.cursed} among the ${cursed} that failed for good`,
  );
  console.log(`Faults: ${tally(faults.map((fault) => fault.split(':')[0])) || 'none'}`);
  for (const fault of faults.slice(0, 10)) console.log(`  ${fault}`);
  process.exitCode = faults.length > 0 ? 1 : 0;
} finally {
  await world.close();
}
process.exit();
