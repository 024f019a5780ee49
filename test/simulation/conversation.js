// A rider and a chauffeur write to each other while the ride goes on. Each notes what the API said it had taken.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { persist } from './requests.js';

/** The phone sends each message until it hears back, sometimes twice at once, and only then the next. */
async function write(story, dice) {
  for (let left = 1 + Math.floor(dice() * 4); left > 0; left -= 1) {
    const message = { id: randomUUID(), text: `Message ${left}` };
    const send = () => persist(() => story.rider.api('POST', `/reservations/${story.id}/messages`, message));
    const replies = await Promise.all(dice() < 0.2 ? [send(), send()] : [send()]);
    if (replies.some(({ status }) => status === 200)) story.written.push(message.text);
    await sleep(dice() * 20);
  }
}

/** `say` sends dispatch's events, with all their repeats and delays. */
export async function converse(story, dice, say) {
  story.answers = ['On my way', 'At the door'].slice(0, Math.floor(dice() * 3));
  await Promise.all([write(story, dice), say(story.answers.map((message) => ({ message })))]);
}
