// The day on which the distant flights land. Each step is timed for when a rider would pay, or lose
// their car, if the flight's change were held against them.
import { HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { inParallel } from '../support/processes.js';
import { awaitNews } from './auditFlights.js';
import { landingFor } from './flights.js';
import { DISTANT } from './story.js';

const CAR_COMES = ['ASSIGNED', 'ARRIVED'];
const IS_MISSED = ['NO_SHOW'];

/** What rider and dispatch do before the flight is due, just after, and over an hour after. Pickups are 30 or 45 minutes after it. */
const PLANS = {
  early: [
    { before: (story) => story.cancelForFree() },
    { before: (story) => story.drive(CAR_COMES), after: (story) => story.drive(IS_MISSED) },
    { before: (story) => story.drive(CAR_COMES), after: (story) => story.finishAfterWaiting() },
    // With no chauffeur, well past the new pickup.
    {},
  ],
  late: [{ after: (story) => story.drive(CAR_COMES), later: (story) => story.drive(IS_MISSED) }, {}],
  cancelled: [{ after: (story) => story.cancelForFree() }, { after: (story) => story.cancelForFree() }, {}],
  diverted: [{ before: (story) => story.drive(['ASSIGNED']), after: (story) => story.cancelForFree() }, {}],
};

/** Gives the faults of rides that had not caught up with their flights once AeroAPI was well again. */
export async function landFlights(world, stories) {
  const due = landingFor(world, DISTANT);
  const meeting = stories.filter((story) => story.booked && story.distant && story.flight);
  const flights = [...new Set(meeting.map(({ flight }) => flight))];
  const forAll = (act) => inParallel(meeting.length, 24, (index) => act(meeting[index], index));
  const take = (step) =>
    forAll((story, index) => {
      const plans = PLANS[story.flight.fate] ?? [{}];
      return plans[index % plans.length][step]?.(story);
    });

  await world.misbehave(['aeroapi', 'dispatch']);
  await world.advanceTo(due - 2 * HOUR);
  const changing = inParallel(flights.length, 8, (index) => flights[index].meetFate());
  await Promise.all([changing, world.killAt('before commitWith', changing)]);
  await world.advanceTo(due - 45 * MINUTE);
  await take('before');

  await world.heal();
  await world.advanceTo(due + 10 * MINUTE);
  const faults = await awaitNews(world, meeting);
  await take('after');
  await forAll((story) => story.flight.fate === 'late' || story.finish());

  await world.advanceTo(due + 80 * MINUTE);
  await take('later');
  return faults;
}
