import { CREDENTIALS } from '../credentials.js';
import { reverse, search } from './geocode.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { Context } from '../types.js'
 */

/** @param {string} text */
function parsePoint(text) {
  const match = /^\s*(-?\d+(?:\.\d+)?(?:e-\d+)?)\s*[, ]\s*(-?\d+(?:\.\d+)?(?:e-\d+)?)\s*$/.exec(text);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

/**
 * OpenCage.
 * @param {FastifyInstance} app
 * @param {Context} context
 */
export function serveOpenCage(app, { faults }) {
  app.get(
    '/geocode/v1/json',
    faults.guard({ service: 'opencage' }, (request, reply) => {
      /** @type {(code: number, message: string, results?: object[]) => object} */
      const answer = (code, message, results = []) => {
        reply.code(code);
        return { results, status: { code, message }, total_results: results.length };
      };
      const {
        key,
        q = '',
        proximity = '',
        limit = 10,
        language: tag = 'en',
      } = /** @type {Record<string, string>} */ (request.query);
      if (key !== CREDENTIALS.openCageKey) return answer(401, 'invalid API key');
      if (q.trim().length < 2) return answer(400, 'missing or bad query');

      const language = tag.toLowerCase().split('-')[0];
      const point = parsePoint(q);
      if (!point)
        return answer(200, 'OK', search(q, parsePoint(proximity), language).slice(0, Number(limit)));
      if (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180) return answer(400, 'invalid coordinates');
      return answer(200, 'OK', [reverse(point, language)]);
    }),
  );
}
