import { setTimeout as sleep } from 'node:timers/promises';
import { DECLINE_CODES, REQUEST_KEY_CODES } from './braintree/refusals.js';
import { FCM_ERROR_CODES } from './fcm/errors.js';
import { seededRandom } from './random.js';

/** @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify' */

const SERVICES = /** @type {const} */ ([
  'braintree',
  'opencage',
  'routes',
  'smtp',
  'dispatch',
  'fcm',
  'aeroapi',
]);
const MODES = /** @type {const} */ (['refuse', 'stall', 'lose', 'decline']);
const OPERATIONS = /** @type {const} */ ([
  'clientToken',
  'customer',
  'vault',
  'delete',
  'nonce',
  'threeDSecure',
  'sale',
  'capture',
  'void',
  'refund',
  'find',
  'search',
  'flights',
  'schedules',
  'operators',
  'airports',
  'alerts',
  'callback',
]);

/**
 * @typedef {(typeof SERVICES)[number]} Service
 * @typedef {(typeof OPERATIONS)[number]} Operation
 * @typedef {object} Fault
 * @property {Service} service
 * @property {(typeof MODES)[number]} mode
 * @property {Operation} [operation]
 * @property {string} [ride]
 * @property {string} code
 * @property {number} [status]
 * @property {number} ms
 * @property {number} [times]
 * @property {number} probability
 * @property {number} seed
 * @typedef {(request: FastifyRequest, reply: FastifyReply, decline?: string) => unknown} Handler
 */

const RIDE_ID_LENGTH = 36;
const MOVES_MONEY = ['sale', 'capture', 'refund'];

/**
 * A card's verification is declined only by a fault that names it, and a request key only where one was sent.
 * @param {Fault} fault
 * @param {Operation | undefined} operation
 * @param {boolean} hasKey
 */
function canDecline(fault, operation, hasKey) {
  if (REQUEST_KEY_CODES.includes(fault.code)) return hasKey;
  return MOVES_MONEY.includes(String(operation)) || fault.operation === 'vault';
}

/** @type {(reply: FastifyReply, fault: Fault) => object} */
function refusePlainly(reply, { status = 503 }) {
  reply.code(status);
  return { message: 'Refused' };
}

const FAULT_SCHEMA = {
  type: 'object',
  required: ['service', 'mode'],
  properties: {
    service: { enum: SERVICES },
    mode: { enum: MODES },
    operation: { enum: OPERATIONS },
    ride: { type: 'string' },
    code: { type: 'string', enum: [...DECLINE_CODES, ...FCM_ERROR_CODES], default: 'soft_declined' },
    status: { type: 'integer', minimum: 200, maximum: 599 },
    ms: { type: 'number', minimum: 0, default: 60_000 },
    times: { type: 'integer', minimum: 1 },
    probability: { type: 'number', minimum: 0, maximum: 1, default: 1 },
    seed: { type: 'number', default: 0 },
  },
};

/**
 * Rules that make a stand-in misbehave.
 * @param {FastifyInstance} app
 */
export function serveFaults(app) {
  /** @type {Set<{ fault: Fault, left: number, random: () => number }>} */
  const rules = new Set();
  /** @type {Map<string, Record<string, number>>} Gateway calls by ride and operation, refused ones included. */
  const calls = new Map();
  app.get('/calls', async () => Object.fromEntries(calls));

  app.post('/faults', { schema: { body: FAULT_SCHEMA } }, async (request) => {
    const fault = /** @type {Fault} */ (request.body);
    // Rules that share a seed would otherwise fire in step, and the first would hide the rest.
    const random = seededRandom([fault.seed, fault.service, fault.mode, fault.operation].join());
    rules.add({ fault, left: fault.times ?? Infinity, random });
    return fault;
  });
  app.delete('/faults', async ({ query }) => {
    for (const rule of rules) if (!rule.fault.ride || Object(query).keep !== 'rides') rules.delete(rule);
    return {};
  });

  /**
   * The first rule that fires for this call, once any stall is over.
   * @param {Service} service
   * @param {Operation} [operation]
   * @param {string} [ride]
   * @param {boolean} [hasKey] Whether the call carries Braintree's `apiRequestKey`.
   */
  async function strike(service, operation, ride, hasKey = false) {
    if (ride)
      calls.set(ride, {
        ...calls.get(ride),
        [String(operation)]: (calls.get(ride)?.[String(operation)] ?? 0) + 1,
      });
    for (const rule of rules) {
      const { fault } = rule;
      if (fault.service !== service || (fault.operation && fault.operation !== operation)) continue;
      if (fault.mode === 'decline' && !canDecline(fault, operation, hasKey)) continue;
      if (fault.ride && fault.ride !== ride) continue;
      if (rule.random() >= fault.probability) continue;
      if (--rule.left === 0) rules.delete(rule);
      if (fault.mode === 'stall') await sleep(fault.ms, undefined, { ref: false });
      return fault;
    }
    return null;
  }

  /**
   * Subjects a route's handler to the rules.
   * @param {object} call
   * @param {Service} call.service
   * @param {Operation} [call.operation]
   * @param {(request: FastifyRequest) => string | undefined} [call.orderOf]
   * @param {(request: FastifyRequest) => boolean} [call.hasKey]
   * @param {(reply: FastifyReply, fault: Fault) => object} [call.refuse] Words a refusal as the service would.
   * @param {Handler} handler
   * @returns {(request: FastifyRequest, reply: FastifyReply) => Promise<unknown>}
   */
  const guard =
    ({ service, operation, orderOf, hasKey, refuse = refusePlainly }, handler) =>
    async (request, reply) => {
      const ride = orderOf?.(request)?.slice(0, RIDE_ID_LENGTH);
      const fault = await strike(service, operation, ride, hasKey?.(request));
      if (fault?.mode === 'refuse') return refuse(reply, fault);
      const body = handler(request, reply, fault?.mode === 'decline' ? fault.code : undefined);
      if (fault?.mode !== 'lose') return body;
      reply.hijack();
      request.socket.destroy();
      return undefined;
    };

  return { strike, guard };
}
