// A browser cannot go back to the answer to a POST, so it is sent to fetch it. There is no session yet to keep it with, as
// `steps.js` does, and an address should not hold an email, so a cookie does.
/** @import { FastifyReply, FastifyRequest } from 'fastify' */
import { HOUR, SECOND } from '../../../src/shared/rules/limits.js';

/** @typedef {{ status?: number, email?: string, asksCode?: boolean, problem?: string }} Answer */

const COOKIE = 'desk-answer';
/** It tells this from the other cookies that the same secret signs. */
const MARK = 'answer:';
/** No email address is longer, and a browser drops a cookie of over 4 kB. */
const MOST_KEPT = 254;

/**
 * @param {FastifyReply} reply
 * @param {Answer} answer
 */
export function keepAnswer(reply, answer) {
  const json = JSON.stringify({ ...answer, email: answer.email?.slice(0, MOST_KEPT) });
  const value = MARK + Buffer.from(json).toString('base64url');
  return reply.setCookie(COOKIE, value, { signed: true, maxAge: HOUR / SECOND });
}

/** @param {FastifyReply} reply */
export const forgetAnswer = (reply) => reply.clearCookie(COOKIE);

/**
 * @param {FastifyRequest} request
 * @returns {Answer}
 */
export function answerKeptBy(request) {
  const { value } = request.unsignCookie(request.cookies[COOKIE] ?? '');
  return value?.startsWith(MARK)
    ? JSON.parse(Buffer.from(value.slice(MARK.length), 'base64url').toString())
    : {};
}
