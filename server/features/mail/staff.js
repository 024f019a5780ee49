/** @import { Context } from '../../context.js' */
import { noticesOn } from './outbox.js';

/**
 * An email to each member of staff. It may name services and booking references, and no rider.
 * @param {Context} context
 * @param {string} subject
 * @param {string[]} lines
 */
export const toStaff = ({ settings, topics }, subject, lines) =>
  settings.deskStaff.flatMap((recipient) =>
    noticesOn(topics.staff, {
      recipient,
      topic: 'staff',
      rideId: null,
      facts: { subject, text: lines.join('\n') },
    }),
  );

/** @param {string} instant */
export const inUtc = (instant) => `${instant.slice(0, 10)} ${instant.slice(11, 16)} UTC`;
