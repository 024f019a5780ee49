// Stands in for braintree-web's three-d-secure.min.js, in its `2-inline-iframe` version.

(() => {
  /**
   * @typedef {{ authorizationFingerprint: string, merchantAccountId: string, threeDSecureUrl: string }} Client
   * @typedef {(data?: object, next?: () => void) => void} Listener
   * @typedef {object} Options
   * @property {string} nonce
   * @property {string} bin
   * @property {string} amount
   * @property {boolean} [challengeRequested]
   * @property {boolean} [cardAddChallengeRequested]
   * @property {string} [email]
   * @property {{ givenName?: string, surname?: string }} [billingAddress]
   */

  /** @type {Record<number, string | undefined>} */
  const LOOKUP_ERRORS = {
    404: 'THREEDS_LOOKUP_TOKENIZED_CARD_NOT_FOUND_ERROR',
    422: 'THREEDS_LOOKUP_VALIDATION_ERROR',
  };

  /** @param {string} code */
  const failure = (code) => Object.assign(new Error(code), { code });

  /** @param {Options} options */
  function challengeAskedFor({
    amount,
    challengeRequested,
    cardAddChallengeRequested = Number(amount) === 0,
  }) {
    if (cardAddChallengeRequested) return 'vault';
    return challengeRequested ? 'sale' : 'none';
  }

  /**
   * Resolves to the button that the rider presses in the bank's frame.
   * @param {HTMLIFrameElement} frame
   * @returns {Promise<string>}
   */
  const answerIn = (frame) =>
    new Promise((resolve) =>
      window.addEventListener('message', ({ source, data }) => {
        if (source === frame.contentWindow) resolve(data);
      }),
    );

  /** @param {{ client: Client, version?: string }} options */
  async function create({ client, version }) {
    if (version !== '2-inline-iframe') throw failure('THREEDS_UNRECOGNIZED_VERSION');
    const { threeDSecureUrl, authorizationFingerprint, merchantAccountId } = client;
    /** @type {Map<string, Listener>} */
    const listeners = new Map();

    /**
     * Like the real script, it waits for ever on a page that never calls `next`.
     * @type {(name: string, data: object) => Promise<void>}
     */
    const askPage = (name, data) => new Promise((next) => listeners.get(name)?.(data, next));

    /** @type {(step: string, body: object, codeOf: (status?: number) => string) => Promise<any>} */
    async function post(step, body, codeOf) {
      const response = await fetch(`${threeDSecureUrl}/${step}`, {
        method: 'POST',
        body: JSON.stringify({ ...body, authorizationFingerprint, merchantAccountId }),
      }).catch(() => null);
      if (!response?.ok) throw failure(codeOf(response?.status));
      return response.json();
    }

    /** @type {(acsUrl: string, nonce: string) => Promise<object>} */
    async function challenge(acsUrl, nonce) {
      const frame = document.createElement('iframe');
      // The size of a real one's, unless the page asks for another.
      Object.assign(frame, { title: 'Bank verification', width: '390', height: '400' });
      const element = document.createElement('div');
      element.append(frame);
      await askPage('authentication-iframe-available', { element });
      frame.src = acsUrl;
      const answer = await answerIn(frame);
      element.remove();
      // A cancelled challenge still resolves, as one that failed.
      if (answer === 'cancel') listeners.get('customer-canceled')?.();
      return (await post('authenticate', { nonce, answer }, () => 'THREEDS_JWT_AUTHENTICATION_FAILED'))
        .paymentMethod;
    }

    return {
      /** @type {(name: string, listener: Listener) => void} */
      on: (name, listener) => void listeners.set(name, listener),

      /** @param {Options} options */
      async verifyCard(options) {
        const { nonce, bin, amount, email, billingAddress: { givenName, surname } = {} } = options;
        if (!nonce || !bin || Number.isNaN(parseFloat(amount)) || !listeners.has('lookup-complete'))
          throw failure('THREEDS_MISSING_VERIFY_CARD_OPTION');
        const { paymentMethod, lookup } = await post(
          'lookup',
          { nonce, amount, challenge: challengeAskedFor(options), cardholder: { email, givenName, surname } },
          (status) => LOOKUP_ERRORS[Number(status)] ?? 'THREEDS_LOOKUP_ERROR',
        );
        const requiresUserAuthentication = Boolean(lookup.acsUrl);
        await askPage('lookup-complete', { paymentMethod, lookup, requiresUserAuthentication });
        return requiresUserAuthentication ? challenge(lookup.acsUrl, paymentMethod.nonce) : paymentMethod;
      },
    };
  }

  Object.assign(window, { braintree: { ...Reflect.get(window, 'braintree'), threeDSecure: { create } } });
})();
