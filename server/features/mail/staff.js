/** @import { Context } from '../../context.js' */
/** @import { Job } from '../../platform/jobs.js' */

/**
 * An email to each member of staff. It may name services and booking references, and no rider.
 * @param {Context} context
 * @param {string} subject
 * @param {string[]} lines
 * @returns {Job[]}
 */
export const toStaff = ({ settings }, subject, lines) =>
  settings.deskStaff.map((to) => ({ name: 'alert', data: { to, subject, text: `${lines.join('\n')}\n` } }));

/** @param {string} instant */
export const inUtc = (instant) => `${instant.slice(0, 10)} ${instant.slice(11, 16)} UTC`;
