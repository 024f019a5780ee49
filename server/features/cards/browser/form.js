// Card details go from Braintree's Hosted Fields straight to Braintree. This page sees only the nonce.
/** @import { BraintreeError, HostedFields } from './page.js' */
import { collectDeviceData, element, fromApp, globals, tellApp, whenRefused } from './page.js';

/** @typedef {{ hostedFields: HostedFields, deviceData: ReturnType<typeof collectDeviceData> }} Form */

const FIELDS = ['number', 'expirationDate', 'cvv', 'postalCode'];
const OPTIONAL_FIELD = 'postalCode';

/** @type {Record<string, string>} In the page's language. */
const sentences = JSON.parse(String(element('form').dataset.sentences));

/** @param {boolean} isBusy */
function setBusy(isBusy) {
  element('submit').toggleAttribute('disabled', isBusy);
  element('submit').textContent = isBusy ? sentences.adding : sentences.add;
}

/**
 * @param {HostedFields} hostedFields
 * @param {string} key
 * @param {boolean} isInvalid
 */
function markField(hostedFields, key, isInvalid) {
  element(key).classList.toggle('invalid', isInvalid);
  element(`${key}-error`).textContent = isInvalid ? sentences[`${key}Error`] : '';
  hostedFields.setAttribute({ field: key, attribute: 'aria-invalid', value: isInvalid });
}

/** @param {Form} form */
async function submit({ hostedFields, deviceData }) {
  if (element('submit').hasAttribute('disabled')) return;
  const { fields } = hostedFields.getState();
  const fieldsToTokenize = FIELDS.filter((key) => !(key === OPTIONAL_FIELD && fields[key].isEmpty));
  element('problem').textContent = '';
  setBusy(true);
  try {
    // A nonce is good once, and a bank may ask for 3-D Secure only after the API has tried the first.
    const tokenize = () => hostedFields.tokenize({ fieldsToTokenize });
    const [{ nonce, details }, spare] = await Promise.all([tokenize(), tokenize()]);
    // The page stays busy after this: the app closes it, or says that the card was refused.
    tellApp({
      type: 'nonce',
      nonce,
      spareNonce: spare.nonce,
      bin: details.bin,
      deviceData: await deviceData(),
    });
  } catch (error) {
    setBusy(false);
    const { code, details } = /** @type {BraintreeError} */ (error);
    const invalidKeys = code === 'HOSTED_FIELDS_FIELDS_EMPTY' ? fieldsToTokenize : details?.invalidFieldKeys;
    if (invalidKeys) {
      for (const key of FIELDS) markField(hostedFields, key, invalidKeys.includes(key));
      hostedFields.focus(invalidKeys[0]);
    } else {
      element('problem').textContent =
        code === 'HOSTED_FIELDS_TOKENIZATION_NETWORK_ERROR' ? sentences.notSent : sentences.notAdded;
    }
  }
}

/** @returns {Promise<Form>} */
async function createForm() {
  const { braintree } = globals;
  const page = getComputedStyle(document.body);
  const client = await braintree.client.create({ authorization: fromApp() });
  const deviceData = collectDeviceData(client);
  const hostedFields = await braintree.hostedFields.create({
    client,
    styles: {
      input: { color: page.color, 'font-size': page.fontSize, 'font-family': page.fontFamily },
      '::placeholder': { color: page.getPropertyValue('--muted') },
    },
    fields: Object.fromEntries(
      FIELDS.map((key) => [
        key,
        {
          container: `#${key}`,
          placeholder: sentences[`${key}Placeholder`],
          internalLabel: sentences[key],
          iframeTitle: sentences[key],
        },
      ]),
    ),
  });
  return { hostedFields, deviceData };
}

/** @param {Form} form */
function enableForm(form) {
  const { hostedFields } = form;
  hostedFields.on('blur', ({ emittedBy, fields }) => {
    if (!fields[emittedBy].isEmpty && !fields[emittedBy].isValid) markField(hostedFields, emittedBy, true);
  });
  hostedFields.on('validityChange', ({ emittedBy, fields }) => {
    if (fields[emittedBy].isValid || fields[emittedBy].isEmpty) markField(hostedFields, emittedBy, false);
  });
  hostedFields.on('inputSubmitRequest', () => void submit(form));
  element('form').addEventListener('submit', (event) => {
    event.preventDefault();
    void submit(form);
  });
  whenRefused(() => setBusy(false));
  setBusy(false);
}

function showLoadFailure() {
  element('fields').hidden = true;
  element('submit').hidden = true;
  element('reload').hidden = false;
  element('problem').textContent = sentences.notLoaded;
  element('reload').addEventListener('click', () => window.location.reload());
}

createForm().then(enableForm, showLoadFailure);
