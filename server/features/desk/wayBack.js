// Someone who is not signed in is sent to the form, and from there back to where they were.
/** @import { FastifyRequest } from 'fastify' */

const HOME = '/desk';
export const SIGN_IN = '/desk/sign-in';
const SIGN_OUT = '/desk/sign-out';
const ANY_ORIGIN = 'http://desk.invalid';

/** An act's steps ended with their sign-in, so it is begun again from its ride. */
const RIDE_OF_ACT = /^\/desk\/rides\/[\w-]+(?=\/)/;

/**
 * The desk's page to open for an address, which may be anyone's text.
 * @param {string} address
 */
export function pageFor(address = '') {
  if (!URL.canParse(address, ANY_ORIGIN)) return HOME;
  const { origin, pathname, search } = new URL(address, ANY_ORIGIN);
  if (origin !== ANY_ORIGIN || !pathname.startsWith(`${HOME}/`) || [SIGN_IN, SIGN_OUT].includes(pathname))
    return HOME;
  // A download would leave the sign-in form on screen.
  if (pathname.endsWith('.csv')) return `${HOME}/export${search}`;
  return RIDE_OF_ACT.exec(pathname)?.[0] ?? pathname + search;
}

/**
 * @param {string | undefined} next
 * @param {'late' | 'own'} [after] What was just sent: a form that came too late, or one of the sign-in's own.
 */
export function signInAddress(next, after) {
  const page = pageFor(next);
  const query = String(
    new URLSearchParams({ ...(page !== HOME && { next: page }), ...(after && { after }) }),
  );
  return query ? `${SIGN_IN}?${query}` : SIGN_IN;
}

/** @param {FastifyRequest} request One that needed a sign-in, and had none. */
export const signInAddressFor = ({ method, url }) =>
  signInAddress(url, method === 'POST' && url !== SIGN_OUT ? 'late' : undefined);
