/** @import { Context } from '../../context.js' */
import { createHmac, timingSafeEqual } from 'node:crypto';

/**
 * Says that this account's address was proved, for a while and for its deletion alone.
 * @param {Context} context
 * @param {{ userId: string, email: string, until: number }} proof
 */
export function passFor({ settings }, { userId, email, until }) {
  const signature = createHmac('sha256', settings.authSecret).update(`deletion ${userId} ${email} ${until}`);
  return `${userId}.${until}.${signature.digest('base64url')}`;
}

/**
 * The account that a pass is good for, if any.
 * @param {Context} context
 * @param {{ pass: string, email: string }} form
 */
export function holderOf(context, { pass, email }) {
  const [userId, until] = pass.split('.');
  const [given, expected] = [pass, passFor(context, { userId, email, until: Number(until) })].map((each) =>
    Buffer.from(each),
  );
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine && Number(until) >= context.now() ? userId : null;
}
