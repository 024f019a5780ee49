// What the operator's staff do to a ride that has ended. The story notes only what the desk told them was done.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { toDecimal } from '../../src/shared/rules/money.js';
import { persist } from './requests.js';

const LOOKS = 4;

/** The name of each act that was done. */
export const deskActs = [];

/** Staff whose confirmation gets no answer send it again. */
async function confirm(desk, confirmation) {
  const page = await persist(async () => {
    const shown = await desk.submit(confirmation);
    return { ...shown, body: { code: shown.status === 503 ? 'UNAVAILABLE' : null } };
  });
  return page.text.includes('Done: ');
}

/** An act is offered only once the payment has got far enough, so they look a few times. */
async function review(desk, ...act) {
  for (let looks = 0; looks < LOOKS; looks += 1) {
    const page = await desk.review(...act);
    assert.notEqual(page?.status, 500, 'the desk failed');
    if (page?.fields.confirmation) return page;
    await sleep(100);
  }
  return null;
}

export function staffFor(world, story, dice) {
  /** Resolves to the fields that were confirmed, or to null if nothing was done. Some click twice, and some have a colleague at it too. */
  async function act(name, typed) {
    const [manner, [one, other]] = [dice(), world.staff()];
    const desks = manner < 0.3 ? [one, other] : [one];
    const pages = await Promise.all(desks.map((desk) => review(desk, story, name, typed)));
    const results = await Promise.all(
      pages.map(async (page, index) => {
        const click = () => confirm(desks[index], page);
        return page && (await Promise.all(manner > 0.7 ? [click(), click()] : [click()])).includes(true);
      }),
    );
    const done = pages.filter((_, index) => results[index]);
    assert.ok(done.length < 2, `two staff both did ${name} on ${story.id}`);
    if (done.length === 0) return null;
    deskActs.push(typed?.for ? `${name} of a toll` : name);
    return done[0].fields;
  }

  const typedAmount = (amount) => toDecimal(amount, story.currency);

  return {
    /** The form offers all that is left, unless they type a part. */
    async refund() {
      const part = dice() < 0.6 && { amount: typedAmount(100 + Math.floor(dice() * 1400)) };
      const done = await act('refund', part || undefined);
      story.refunded += Number(done?.agreed ?? 0);
    },

    async waiveFee() {
      story.isFeeWaived = (await act('waive-fee')) !== null;
    },

    async reviewExtras(rightAmount) {
      const done = await (dice() < 0.4
        ? act('approve-extras')
        : act('correct-extras', { TOLL: typedAmount(rightAmount) }));
      if (done) Object.assign(story, { extras: Number(done.agreed), extrasInReview: false });
    },

    /** By a correction or a refund. Resolves to the figure that the toll was set to, if it was. */
    async lowerToll(toll) {
      const cut = 1 + Math.floor(dice() * toll);
      if (dice() < 0.5) return (await act('correct-extras', { TOLL: typedAmount(toll - cut) })) && toll - cut;
      const done = await act('refund', { for: 'TOLL', amount: typedAmount(cut) });
      return done && Number(done.basis) - cut;
    },

    async waiveDebt() {
      const done = await act('write-off');
      story.waived += Number(done?.agreed ?? 0);
    },
  };
}
