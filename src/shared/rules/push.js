/** What a rider can be told by push. Each has its own switch. */
export const PUSH_KINDS = /** @type {const} */ ([
  'confirmed',
  'flight',
  'assigned',
  'enRoute',
  'arrived',
  'completed',
  'cancelled',
  'message',
  'payment',
]);

/** @typedef {(typeof PUSH_KINDS)[number]} PushKind */

/** The switches in Notifications. Emails about money have none. */
export const SWITCHES = /** @type {const} */ ([...PUSH_KINDS, 'bookingEmails']);

/** @typedef {(typeof SWITCHES)[number]} Switch */
