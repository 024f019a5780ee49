/**
 * @typedef {object} Message
 * @property {string} token
 * @property {{ title?: string, body?: string }} [notification]
 * @property {Record<string, string>} [data]
 * @property {{ ttl?: string }} [android]
 * @property {{ headers?: Record<string, string> }} [apns]
 */

const MOST_BYTES = 4096;
const RESERVED_KEY = /^(from|message_type|google\..*|gcm\..*)$/;

/** Google's JSON takes each name in snake case or camel case. */
const FIELDS = {
  message: ['name', 'token', 'notification', 'data', 'android', 'apns', 'webpush', 'fcmOptions'],
  notification: ['title', 'body', 'image'],
  android: [
    'collapseKey',
    'priority',
    'ttl',
    'restrictedPackageName',
    'data',
    'notification',
    'fcmOptions',
    'directBootOk',
  ],
  apns: ['headers', 'payload', 'fcmOptions'],
};

/** @param {string} name */
const camelCase = (name) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

/**
 * Each fault in a message, as its field and a description.
 * @param {Message} message
 * @returns {Generator<[string, string]>}
 */
function* faultsIn(message) {
  const { token, notification, data, android, apns } = message;
  if (typeof token !== 'string' || !/^\S+$/.test(token))
    yield ['message.token', 'The registration token is not a valid FCM registration token'];

  for (const [part, known] of Object.entries(FIELDS)) {
    const [field, value] = part === 'message' ? [part, message] : [`message.${part}`, Object(message)[part]];
    for (const name of Object.keys(value ?? {}))
      if (!known.includes(camelCase(name))) yield [field, `Unknown name "${name}"`];
  }
  for (const [part, strings] of Object.entries({ notification, data, 'apns.headers': apns?.headers })) {
    for (const [name, value] of Object.entries(strings ?? {}))
      if (typeof value !== 'string') yield [`message.${part}`, `The value of "${name}" is not a string`];
  }
  for (const name of Object.keys(data ?? {}))
    if (RESERVED_KEY.test(name)) yield ['message.data', `Invalid data payload key: ${name}`];
  if (android?.ttl !== undefined && !/^\d+(\.\d{1,9})?s$/.test(android.ttl))
    yield ['message.android.ttl', 'A duration is in seconds, and ends with "s"'];
  if (
    Buffer.byteLength(
      Object.entries({ ...notification, ...data })
        .flat()
        .join(''),
    ) > MOST_BYTES
  )
    yield ['message', 'Message is too big'];
}

/**
 * The first reason why FCM would not take this message, if there is one.
 * @param {Message} message
 */
export function violationIn(message) {
  const [fault] = faultsIn(message);
  return fault && { field: fault[0], description: fault[1] };
}
