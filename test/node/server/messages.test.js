import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY, HOUR, LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { numberToCall } from '../../../src/shared/rules/relay.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('calls and messages', () => {
  const stack = useStack();
  async function scene(options) {
    const { rider, ride } = await stack.booked(options);
    const path = `/reservations/${ride.id}/messages`;
    return {
      rider,
      ride,
      say: (text, id = randomUUID()) => rider.api('POST', path, { id, text }),
      thread: () => ok(rider.api('GET', path)),
      async delivered() {
        await stack.drain();
        return (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).messages.map(({ text }) => text);
      },
    };
  }
  const summary = ({ messages }) => messages.map(({ from, text, state }) => `${from} ${text} ${state}`);

  test('a repeat is one message, from either side, and the thread keeps its order', async () => {
    const { rider, ride, say, thread, delivered } = await scene();
    const id = randomUUID();
    await Promise.all([id, id, id.toUpperCase()].map((each) => ok(say(' <b>Door 3</b> ', each))));
    assert.deepEqual(await delivered(), ['<b>Door 3</b>']);
    await stack.drive(ride, { message: 'Two minutes', sequence: 7 }, { message: 'Two minutes', sequence: 7 });
    assert.deepEqual(summary(await thread()), ['RIDER <b>Door 3</b> SENT', 'CHAUFFEUR Two minutes SENT']);
    assert.equal((await rider.ride(ride)).relay.lastReply, 2);
  });

  test('a reply answers the long poll of a phone that asks for messages', async () => {
    const { rider, ride } = await scene();
    const { version } = await rider.ride(ride);
    const poll = ok(rider.api('GET', `/reservations/${ride.id}/live?version=${version}&thread=0`));
    await eventually(() => assert.equal(stack.context.watchers.watching(ride.id), 1));
    await ok(stack.dispatch(ride, { message: 'I am outside' }));
    assert.deepEqual(summary((await poll).thread), ['CHAUFFEUR I am outside SENT']);
  });

  test('messages wait out an outage and lost replies, then go in order and hide no update', async () => {
    const { rider, ride, say, thread, delivered } = await scene({ lead: 5 * HOUR, events: ['CONFIRMED'] });
    await stack.fault({ service: 'dispatch', mode: 'refuse' });
    const texts = ['One', 'Two', 'Three', 'Four'];
    for (const text of texts) await ok(say(text));
    await ok(rider.edit(ride, { note: 'Side door' }));
    assert.deepEqual(
      summary(await thread()),
      texts.map((text) => `RIDER ${text} SENDING`),
    );
    await stack.heal();
    await stack.fault({ service: 'dispatch', mode: 'lose', times: 3 });
    assert.deepEqual(await delivered(), texts);
    assert.deepEqual(
      summary(await thread()),
      texts.map((text) => `RIDER ${text} SENT`),
    );
    const seen = await ok(stack.sandbox('GET', `/dispatch/${ride.id}`));
    assert.deepEqual([seen.sequence, seen.ride.note], [2, 'Side door']);
  });

  test('a message that dispatch refuses, or never takes, fails and holds up no other', async () => {
    const { say, thread, delivered } = await scene({ lead: 3 * DAY, events: ['CONFIRMED'] });
    await stack.fault({ service: 'dispatch', mode: 'refuse', status: 422, times: 1 });
    await ok(say('Refused'));
    await ok(say('Taken'));
    assert.deepEqual(await delivered(), ['Taken']);
    await stack.fault({ service: 'dispatch', mode: 'refuse' });
    const logged = stack.logLines.length;
    await ok(say('Too late'));
    await eventually(() => assert.match(stack.logLines.slice(logged).join(''), /"job":"relay"/));
    stack.setClock(stack.now() + DAY + MINUTE);
    await stack.heal();
    await stack.drain();
    assert.deepEqual(summary(await thread()), [
      'RIDER Refused FAILED',
      'RIDER Taken SENT',
      'RIDER Too late FAILED',
    ]);
  });

  test("a system written for 0.1.0 is sent no message, and the rider calls the operator, never a chauffeur's own number", async () => {
    const assignment = { chauffeurPhone: '+12125550177' };
    const { rider, ride, say, delivered } = await scene({
      events: [{ status: 'ASSIGNED', relay: false, assignment }],
    });
    await refused(say('Hello'), 422, 'MESSAGES_UNAVAILABLE');
    assert.deepEqual(await delivered(), []);
    const { markets } = await ok(stack.api('GET', '/markets'));
    const number = async () => numberToCall(await rider.ride(ride), markets, stack.now());
    assert.equal(await number(), '+12125550100');
    const ofRenamedMarket = { ...(await rider.ride(ride)), marketId: 'nyc' };
    assert.equal(numberToCall(ofRenamedMarket, markets, stack.now()), '+12125550100');
    assert.doesNotMatch(JSON.stringify(await rider.ride(ride)), /5550177/);

    await stack.drive(
      ride,
      { relay: { phone: '+12125550155' }, sequence: 9 },
      { relay: { phone: '+12125550144', messages: true }, sequence: 8 },
    );
    assert.equal(await number(), '+12125550155');
    await refused(say('Hello'), 422, 'MESSAGES_UNAVAILABLE');
  });

  test('length and rate have limits, which a repeat is spared', async () => {
    const { say } = await scene();
    await refused(say('😀'.repeat(LIMITS.messageLength + 1)), 422, 'MESSAGE_TOO_LONG');
    await refused(say(' \u200b\n'), 422, 'MESSAGE_REQUIRED');
    const first = await ok(say('😀'.repeat(LIMITS.messageLength)));
    await Promise.all(Array.from({ length: LIMITS.messagesPerMinute - 1 }, () => ok(say('Hello'))));
    await refused(say('One more'), 429, 'RATE_LIMITED');
    assert.equal((await ok(say(first.text, first.id))).number, 1);
  });

  test('a thread stays open for 24 hours after the ride, and can be read afterwards', async () => {
    const { ride, say, thread, delivered } = await scene({ events: ['ASSIGNED', 'COMPLETED'] });
    await stack.advance(DAY - MINUTE);
    await ok(say('I left a scarf'));
    assert.deepEqual(await delivered(), ['I left a scarf']);
    await stack.advance(2 * MINUTE);
    await refused(say('And a hat'), 422, 'THREAD_CLOSED');
    await stack.drive(ride, { message: 'Found it' });
    assert.equal((await thread()).messages.length, 2);
  });
});
