// What the form and the bank's check share: Braintree's scripts, and the way to and from the app.

/**
 * The parts of braintree-web that these pages use.
 * @typedef {{ fields: Record<string, { isEmpty: boolean, isValid: boolean }> }} State
 * @typedef {object} HostedFields
 * @property {() => State} getState
 * @property {(name: string, handler: (event: State & { emittedBy: string }) => void) => void} on
 * @property {(key: string) => void} focus
 * @property {(options: { field: string, attribute: string, value: boolean }) => void} setAttribute
 * @property {(options: { fieldsToTokenize: string[] }) => Promise<{ nonce: string, details: { bin: string } }>} tokenize
 *
 * @typedef {{ status: string, liabilityShifted: boolean, liabilityShiftPossible: boolean }} ThreeDSecureInfo
 * @typedef {object} ThreeDSecure
 * @property {(name: string, handler: (event: { element: HTMLElement }, next: () => void) => void) => void} on
 * @property {(options: object) => Promise<{ nonce: string, threeDSecureInfo: ThreeDSecureInfo }>} verifyCard
 *
 * @typedef {object} BraintreeError
 * @property {string} [code]
 * @property {{ invalidFieldKeys?: string[], httpStatus?: number, originalError?: BraintreeError }} [details]
 */

/**
 * @template T
 * @typedef {{ create: (options: object) => Promise<T> }} Component
 */

/**
 * @typedef {object} Globals
 * @property {{
 *   client: Component<object>,
 *   hostedFields: Component<HostedFields>,
 *   threeDSecure: Component<ThreeDSecure>,
 *   dataCollector?: Component<{ deviceData: string }>,
 * }} braintree
 * @property {{ postMessage: (message: string) => void }} [ReactNativeWebView]
 */

const DEVICE_DATA_PATIENCE_MS = 2000;

export const globals = /** @type {Window & Globals} */ (/** @type {unknown} */ (window));

/** @param {string} id */
export const element = (id) => /** @type {HTMLElement} */ (document.getElementById(id));

/** What the app passed. It is in the fragment, which reaches no server and no log. */
export const fromApp = () => decodeURIComponent(window.location.hash.slice(1));

/** @param {{ type: string } & Record<string, string | undefined>} message */
export function tellApp(message) {
  const text = JSON.stringify(message);
  if (globals.ReactNativeWebView) globals.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, window.location.origin);
}

/** @param {() => void} listener The app could not add the card that it was last told of. */
export const whenRefused = (listener) =>
  window.addEventListener('message', ({ origin, data }) => {
    if (origin === window.location.origin && data === 'refused') listener();
  });

/**
 * Starts the fraud tools' collector, where the operator has turned them on, and gives the way to ask for its data.
 * A payment goes ahead without it: content blockers stop its script.
 * @param {object} client
 * @returns {() => Promise<string | undefined>}
 */
export function collectDeviceData(client) {
  const collected = globals.braintree.dataCollector?.create({ client }).then(
    ({ deviceData }) => deviceData,
    () => undefined,
  );
  return () =>
    Promise.race([collected, new Promise((giveUp) => void setTimeout(giveUp, DEVICE_DATA_PATIENCE_MS))]);
}
