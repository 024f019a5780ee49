// Stands in for braintree-web's hosted-fields.min.js, with plain inputs in place of its frames.

(() => {
  /**
   * @typedef {{ container: string, placeholder?: string, internalLabel?: string }} FieldOptions
   * @typedef {{ authorizationFingerprint: string, tokenizeUrl: string }} Client
   * @typedef {Record<string, Record<string, string>>} Styles
   */

  /** @param {string} text */
  const digitsOf = (text) => text.replace(/\D/g, '');

  /** @param {string} text */
  function readExpiry(text) {
    const [, month, year] = /^(0[1-9]|1[0-2])(?:20)?(\d\d)$/.exec(digitsOf(text)) ?? [];
    return { expirationMonth: month, expirationYear: `20${year}` };
  }

  /** @type {Record<string, { format: (text: string) => string, isValid: (text: string) => boolean }>} */
  const KINDS = {
    number: {
      format: (text) =>
        digitsOf(text)
          .slice(0, 16)
          .replace(/\d{4}(?=\d)/g, '$& '),
      isValid: (text) => digitsOf(text).length >= 15,
    },
    expirationDate: {
      format: (text) =>
        digitsOf(text.replace(/^([2-9]|1(?=\/))/, '0$1'))
          .slice(0, 6)
          .replace(/^\d\d(?=\d)/, '$& / '),
      isValid(text) {
        const { expirationMonth, expirationYear } = readExpiry(text);
        return new Date(Number(expirationYear), Number(expirationMonth)).getTime() > Date.now();
      },
    },
    cvv: { format: (text) => digitsOf(text).slice(0, 4), isValid: (text) => text.length >= 3 },
    postalCode: { format: (text) => text.slice(0, 10), isValid: (text) => text.trim().length >= 3 },
  };

  /** @type {(code: string, invalidFieldKeys?: string[]) => Error} */
  const failure = (code, invalidFieldKeys) =>
    Object.assign(new Error(code), { code, details: { invalidFieldKeys } });

  /**
   * @param {string} key
   * @param {FieldOptions} options
   * @param {Styles} styles
   */
  function mountInput(key, { container, placeholder = '', internalLabel = key }, styles) {
    const input = document.createElement('input');
    Object.assign(input, {
      placeholder,
      autocomplete: 'off',
      inputMode: key === 'postalCode' ? 'text' : 'numeric',
    });
    input.setAttribute('aria-label', internalLabel);
    const fill = {
      width: '100%',
      height: '100%',
      'min-height': '0',
      padding: '0',
      border: '0',
      outline: '0',
      background: 'none',
    };
    for (const [name, value] of Object.entries({ ...fill, ...styles.input }))
      input.style.setProperty(name, value);
    document.querySelector(container)?.append(input);
    document
      .querySelector(`label[for="${container.slice(1)}"]`)
      ?.addEventListener('click', () => input.focus());
    return input;
  }

  /** @type {Record<string, string>} */
  const HINTS = {
    en: 'Sandbox: use test card 4111 1111 1111 1111 with any future date and any CVV.',
    es: 'Entorno de pruebas: use la tarjeta 4111 1111 1111 1111 con cualquier fecha futura y cualquier CVV.',
    ja: 'テスト環境：カード番号 4111 1111 1111 1111 と、将来の有効期限、お好きな3桁のCVVを入力してください。',
  };

  function showHint() {
    const hint = document.createElement('p');
    hint.textContent = HINTS[document.documentElement.lang] ?? HINTS.en;
    document.querySelector('form')?.prepend(hint);
  }

  /** @param {{ client: Client, fields: Record<string, FieldOptions>, styles?: Styles }} options */
  async function create({ client, fields, styles = {} }) {
    const keys = Object.keys(fields);
    const inputs = Object.fromEntries(keys.map((key) => [key, mountInput(key, fields[key], styles)]));
    const events = new EventTarget();
    /** @param {string} key */
    const stateOf = (key) => ({
      isEmpty: inputs[key].value === '',
      isValid: KINDS[key].isValid(inputs[key].value),
    });
    const getState = () => ({ fields: Object.fromEntries(keys.map((key) => [key, stateOf(key)])) });

    for (const [key, input] of Object.entries(inputs)) {
      /** @param {string} name */
      const emit = (name) => events.dispatchEvent(new CustomEvent(name, { detail: key }));
      input.addEventListener('input', () => {
        input.value = KINDS[key].format(input.value);
        emit('validityChange');
      });
      for (const name of ['focus', 'blur']) {
        input.addEventListener(name, () => {
          input.parentElement?.classList.toggle('braintree-hosted-fields-focused', name === 'focus');
          emit(name);
        });
      }
      input.addEventListener('keydown', (event) => {
        if (event.key !== 'Enter') return;
        event.preventDefault();
        emit('inputSubmitRequest');
      });
    }
    showHint();

    return {
      getState,
      /** @param {string} key */
      focus: (key) => inputs[key].focus(),
      /** @param {{ field: string, attribute: string, value: string | boolean }} options */
      setAttribute: ({ field, attribute, value }) => inputs[field].setAttribute(attribute, String(value)),
      /** @type {(name: string, handler: (event: object) => void) => void} */
      on: (name, handler) =>
        events.addEventListener(name, (event) =>
          handler({ ...getState(), emittedBy: /** @type {CustomEvent} */ (event).detail }),
        ),

      async tokenize({ fieldsToTokenize = keys } = {}) {
        if (fieldsToTokenize.every((key) => stateOf(key).isEmpty))
          throw failure('HOSTED_FIELDS_FIELDS_EMPTY');
        const invalidKeys = fieldsToTokenize.filter((key) => !stateOf(key).isValid);
        if (invalidKeys.length > 0) throw failure('HOSTED_FIELDS_FIELDS_INVALID', invalidKeys);

        const body = JSON.stringify({
          authorizationFingerprint: client.authorizationFingerprint,
          number: digitsOf(inputs.number.value),
          ...readExpiry(inputs.expirationDate.value),
        });
        const response = await fetch(client.tokenizeUrl, { method: 'POST', body }).catch(() => {
          throw failure('HOSTED_FIELDS_TOKENIZATION_NETWORK_ERROR');
        });
        if (response.status === 422) throw failure('HOSTED_FIELDS_FIELDS_INVALID', ['number']);
        if (!response.ok) throw failure('HOSTED_FIELDS_FAILED_TOKENIZATION');
        return response.json();
      },
    };
  }

  Object.assign(window, { braintree: { ...Reflect.get(window, 'braintree'), hostedFields: { create } } });
})();
