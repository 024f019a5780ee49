/** @import { FastifyRequest } from 'fastify' */
import { languageOf, PHONE_LOCALE } from '../../../src/shared/rules/languages.js';

/**
 * What a request's Accept-Language says of its sender. Browsers and phones list the favourite first.
 * @param {Pick<FastifyRequest, 'headers'>} request
 */
export function spokenBy({ headers }) {
  const tags = (headers['accept-language'] ?? '').split(',').map((entry) => entry.split(';')[0].trim());
  return { language: languageOf(...tags), phoneLocale: PHONE_LOCALE.test(tags[0]) ? tags[0] : null };
}
