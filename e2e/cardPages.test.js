// The two pages that the app's card sheet shows, apart from the app.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { LANGUAGES } from '../src/shared/rules/languages.js';
import { i18n } from '../src/shared/text/i18n.js';
import { connect } from '../test/node/sandbox/support.js';
import { useStack } from '../test/support/useStack.js';
import { audit } from './support/audit.js';
import { launchBrowser } from './support/browser.js';

const CHALLENGED = 'fake-challenge-nonce';
const SHEET = `<!doctype html><html lang="en"><title>Sheet</title><meta name="viewport" content="width=device-width">
  <body style="margin: 0; background: #0d0d0e; color: #f4efe6"><main><h1 style="margin: 0; font-size: 20px; height: 48px">Sheet</h1>
  <iframe title="Card page" style="display: block; width: 100%; height: 520px; border: 0"></iframe></main>`;

let browser;
before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

/** Ways to open the pages of one server, in a frame as the browser app does. */
function useCardPages(env) {
  const stack = useStack({ env });
  const gateway = () => connect(stack.standIns).gateway;
  const clientToken = async () =>
    (await gateway().clientToken.generate({ merchantAccountId: 'premium_gbp' })).clientToken;

  async function open(t, path, fragment, { language = 'en', prepare } = {}) {
    const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
    t.after(() => page.close());
    const troubles = [];
    page.on('pageerror', (error) => troubles.push(error.message));
    page.on('console', (line) => /Content Security Policy/.test(line.text()) && troubles.push(line.text()));
    await prepare?.(page);
    // A page of the API's own origin, which alone may frame the card pages.
    await page.goto(`${stack.apiUrl}/health`);
    await page.setContent(SHEET);
    await page.evaluate(
      (address) => {
        window.told = new Promise((resolve) =>
          window.addEventListener(
            'message',
            ({ data }) => data.startsWith?.('{"type"') && resolve(JSON.parse(data)),
          ),
        );
        document.querySelector('iframe').src = address;
      },
      `${path}?language=${language}#${encodeURIComponent(fragment)}`,
    );
    const sheet = page.getByTitle('Card page').contentFrame();
    const bank = sheet.getByTitle('Bank verification').contentFrame();
    return {
      page,
      sheet,
      bank,
      bankButton: (name) => bank.getByRole('button', { name }),
      async told() {
        const message = await page.evaluate(() => window.told);
        assert.deepEqual(troubles, []);
        return message;
      },
    };
  }

  return {
    stack,
    gateway,
    clientToken,
    openForm: async (t, options) => open(t, '/card-form', await clientToken(), options),
    async openVerify(t, verification, options) {
      const usual = { nonce: 'fake-valid-nonce', bin: '411111', amount: '80.00', challenge: 'none' };
      const fragment = JSON.stringify({ clientToken: await clientToken(), ...usual, ...verification });
      return open(t, '/card-form/verify', fragment, options);
    },
    sell: (paymentMethodNonce) =>
      gateway().transaction.sale({
        paymentMethodNonce,
        amount: '80.00',
        merchantAccountId: 'premium_gbp',
        orderId: crypto.randomUUID(),
        options: { threeDSecure: { required: true } },
      }),
  };
}

async function addCard(sheet, number, words = i18n.getResource('en', 'translation', 'cardPage')) {
  await sheet.getByRole('textbox', { name: words.number }).fill(number);
  await sheet.getByRole('textbox', { name: words.expirationDate }).fill('12/45');
  await sheet.getByRole('textbox', { name: words.cvv }).fill('123');
  await sheet.getByRole('button', { name: words.add }).click();
}

describe('the card pages', { timeout: 180_000 }, () => {
  const { stack, gateway, clientToken, openForm, openVerify, sell } = useCardPages();

  for (const language of LANGUAGES) {
    test(`in ${language} they fit a small phone and pass the audit`, async (t) => {
      const words = i18n.getResource(language, 'translation', 'cardPage');
      const form = await openForm(t, { language });
      await form.sheet.getByRole('button', { name: words.add }).click();
      await form.sheet.getByText(words.cvvError).waitFor();
      assert.equal(await form.sheet.locator('html').getAttribute('lang'), language);
      assert.deepEqual(await audit(form.page), []);
      await addCard(form.sheet, '4000000000001091', words);
      const { spareNonce: nonce, bin } = await form.told();

      const verify = await openVerify(t, { nonce, bin }, { language });
      await verify.bankButton('Approve').waitFor();
      assert.deepEqual(await audit(verify.page), []);
      await verify.bankButton('Approve').click();
      assert.equal((await verify.told()).type, 'verified');
      await verify.sheet.getByText(words.checking).waitFor();
      assert.deepEqual(await audit(verify.page), []);
    });
  }

  test('the form gives two nonces for one card, and no device data', async (t) => {
    const { sheet, told } = await openForm(t, { language: 'xx' });
    await addCard(sheet, '5555555555554444');
    const { nonce, spareNonce, ...rest } = await told();
    assert.deepEqual(rest, { type: 'nonce', bin: '555555' });
    assert.notEqual(nonce, spareNonce);
    for (const each of [nonce, spareNonce])
      assert.equal((await gateway().paymentMethodNonce.find(each)).details.lastFour, '4444');
  });

  test('a bank that does not ask needs nothing of the rider', async (t) => {
    const { nonce, ...rest } = await (await openVerify(t)).told();
    assert.deepEqual(rest, { type: 'verified' });
    assert.equal((await sell(nonce)).success, true);
  });

  test('a challenge is requested for a sale or for the vault, as the API says', async (t) => {
    for (const [challenge, isGoodForSale] of [
      ['sale', true],
      ['vault', false],
    ]) {
      const { bankButton, told } = await openVerify(t, { challenge });
      await bankButton('Approve').click();
      assert.equal((await sell((await told()).nonce)).success, isGoodForSale);
    }
  });

  test("the bank is told who the cardholder is, and its page may open the bank's app or a window", async (t) => {
    const cardholder = { email: 'sukarno@example.com', givenName: null, surname: 'Sukarno' };
    const { page, bank, bankButton, told } = await openVerify(t, { nonce: CHALLENGED, cardholder });
    await Promise.all([page.waitForEvent('popup'), bank.getByText('Open in a new window').click()]);
    await bank.getByText("Open the bank's app").click();
    // Chromium takes no more clicks while it asks whether to open an app.
    await bankButton('Approve').dispatchEvent('click');
    assert.equal((await told()).type, 'verified');
    const { email, givenName, surname } = (await stack.sandbox('GET', '/three-d-secure')).body.at(-1);
    assert.deepEqual([email, givenName, surname], [cardholder.email, undefined, 'Sukarno']);
  });

  test('a challenge that is failed or cancelled gives no nonce', async (t) => {
    for (const [button, type] of [
      ['Reject', 'failed'],
      ['Cancel', 'cancelled'],
    ]) {
      const { bankButton, told } = await openVerify(t, { nonce: CHALLENGED });
      await bankButton(button).click();
      assert.deepEqual(await told(), { type });
    }
  });

  test('a missing script, a spent nonce and a gateway that is down are not blamed on the bank', async (t) => {
    const prepare = (page) => page.route('**/three-d-secure.min.js', (route) => route.abort());
    assert.deepEqual(await (await openVerify(t, {}, { prepare })).told(), { type: 'unavailable' });
    assert.deepEqual(await (await openVerify(t, { nonce: 'spent' })).told(), { type: 'unavailable' });
    await stack.fault({ service: 'braintree', operation: 'threeDSecure', mode: 'refuse' });
    assert.deepEqual(await (await openVerify(t)).told(), { type: 'unavailable' });
  });

  test('the page gives up on a silent gateway, but never on a rider who is at their bank', async (t) => {
    const prepare = (page) => page.clock.install();
    const slow = await openVerify(t, { nonce: CHALLENGED }, { prepare });
    await slow.bankButton('Approve').waitFor();
    await slow.page.clock.fastForward('05:00');
    await slow.bankButton('Approve').click();
    assert.equal((await slow.told()).type, 'verified');

    let reached;
    const atGateway = new Promise((resolve) => (reached = resolve));
    const silence = (page) => prepare(page).then(() => page.route('**/lookup', reached));
    const silent = await openVerify(t, {}, { prepare: silence });
    await atGateway;
    await silent.page.clock.fastForward('01:00');
    assert.deepEqual(await silent.told(), { type: 'unavailable' });
  });

  test('on a phone, the result goes to the web view', async (t) => {
    const page = await browser.newPage();
    t.after(() => page.close());
    await page.addInitScript(() => {
      window.told = new Promise((postMessage) => (window.ReactNativeWebView = { postMessage }));
    });
    const verification = {
      clientToken: await clientToken(),
      nonce: 'fake-valid-nonce',
      bin: '411111',
      amount: '1.00',
    };
    await page.goto(`${stack.apiUrl}/card-form/verify#${encodeURIComponent(JSON.stringify(verification))}`);
    assert.equal(JSON.parse(await page.evaluate(() => window.told)).type, 'verified');
  });

  test("only the bank's page lets in any bank's frame, and neither runs any script but the gateway's", async () => {
    const policyOf = async (path) => (await stack.api('GET', path)).headers.get('content-security-policy');
    const [form, verify] = [await policyOf('/card-form'), await policyOf('/card-form/verify')];
    assert.doesNotMatch(form, /https:(?!\/)|cardinal|paypal/);
    assert.match(form, /default-src 'none'; frame-src http/);
    assert.deepEqual(
      verify.split('; ').filter((rule) => rule.endsWith(' https:')),
      ['form-action https:'],
    );
    assert.match(verify, /object-src 'none'.*script-src 'self'.*connect-src http/);
    assert.doesNotMatch(form + verify, /script-src[^;]*unsafe/);
  });

  test("only the bank's page stays in touch with a window that it opens", async () => {
    const openerPolicyOf = async (path) =>
      (await stack.api('GET', path)).headers.get('cross-origin-opener-policy');
    assert.deepEqual(
      [await openerPolicyOf('/card-form'), await openerPolicyOf('/card-form/verify')],
      ['same-origin', 'unsafe-none'],
    );
  });
});

describe('the card pages with the fraud tools on', { timeout: 120_000 }, () => {
  const { openForm, openVerify } = useCardPages({ BRAINTREE_FRAUD_TOOLS: 'on' });

  test('both send device data', async (t) => {
    const form = await openForm(t);
    await addCard(form.sheet, '4111111111111111');
    assert.match((await form.told()).deviceData, /correlation_id/);
    assert.match((await (await openVerify(t)).told()).deviceData, /correlation_id/);
  });

  test('a collector that fails or hangs stops no payment', async (t) => {
    for (const result of ['Promise.reject(new Error())', 'new Promise(() => {})']) {
      const body = `braintree.dataCollector = { create: () => ${result} };`;
      const prepare = (page) =>
        page.route('**/data-collector.min.js', (route) =>
          route.fulfill({ contentType: 'text/javascript', body }),
        );
      const { type, deviceData } = await (await openVerify(t, {}, { prepare })).told();
      assert.deepEqual([type, deviceData], ['verified', undefined]);
    }
  });
});
