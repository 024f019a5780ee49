/** What a rider can be told by push. Each has its own switch. */
export const PUSH_KINDS = /** @type {const} */ ([
  'confirmed',
  'assigned',
  'enRoute',
  'arrived',
  'completed',
  'cancelled',
  'message',
  'payment',
]);

/** @typedef {(typeof PUSH_KINDS)[number]} PushKind */
