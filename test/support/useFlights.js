import { DAY, HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { dayAt, instantsAt } from '../../src/shared/rules/localTime.js';
import { ok } from './clients.js';
import { JFK, PLAZA } from './places.js';
import { useStack } from './useStack.js';

const NEW_YORK = 'America/New_York';
const iso = (time) => new Date(time).toISOString();

/** A stack with flights into JFK, and rides that meet them. AeroAPI's rate is lifted unless `env` sets it. */
export function useFlights(env) {
  const stack = useStack({ env: { AEROAPI_PER_SECOND: '1000', ...env } });
  let lastNumber = 7000;

  /** How long it is until New York's clocks read `time`, that many days from today. */
  const until = (days, time) =>
    Date.parse(instantsAt(`${dayAt(stack.now() + days * DAY, NEW_YORK)}T${time}`, NEW_YORK)[0]) -
    stack.now() -
    30_000;

  /** A new flight, and a way to change it by `late` minutes or otherwise. With an `ident`, another leg of that number. */
  async function aFlight(ahead = 5 * HOUR, { ident = `DL${(lastNumber += 1)}`, isUnknown, ...given } = {}) {
    const landing = Math.ceil((stack.now() + ahead) / MINUTE) * MINUTE;
    const at = (minutes) => iso(landing + minutes * MINUTE);
    async function change({ late = 0, due = 0, ...news } = {}) {
      const flight = { ident, destination: 'JFK', scheduledIn: at(due), estimatedIn: at(late) };
      await ok(stack.sandbox('POST', '/flights', { ...flight, ...given, ...news }));
      await stack.drain();
    }
    const calls = () => ok(stack.sandbox('GET', `/flights/calls?ident=${ident}`));
    const lookUp = (rider, minutes = 0) =>
      ok(rider.api('GET', `/flights/${ident}?airport=JFK&date=${dayAt(at(minutes), NEW_YORK)}`));
    if (!isUnknown) await change();
    return { ident, landing, at, change, calls, lookUp };
  }

  async function meeting(flight, { minutes = 30, events = ['ASSIGNED'], pickup = JFK, ...details } = {}) {
    const rider = await stack.signUp();
    await ok(rider.api('POST', '/me/devices', { token: rider.email, platform: 'ios' }));
    const trip = { pickup, dropoff: PLAZA, pickupAt: flight.at(minutes) };
    const ride = await rider.book(trip, { flightNumber: flight.ident, ...details });
    await stack.drive(ride, ...events);
    const edit = async (changes) => {
      const reply = await rider.verified((proof) => rider.edit(ride, { ...changes, ...proof }));
      await stack.drain();
      return reply;
    };
    return {
      rider,
      ride,
      edit,
      quoteId: async (changes) => (await rider.quote({ ...trip, ...changes })).id,
      now: () => rider.ride(ride),
      atDispatch: async () => (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride,
      mails: async (subject) => (await stack.mail(rider.email)).filter((mail) => subject.test(mail.subject)),
      pushes: async (title) =>
        (await ok(stack.sandbox('GET', `/pushes?token=${rider.email}`))).filter((push) =>
          title.test(push.title),
        ),
    };
  }

  return { stack, until, aFlight, meeting };
}
