/** @import { Reservation } from '../../../src/shared/rules/types.js' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Markup } from '../../platform/http/html.js' */
import { LANGUAGES } from '../../../src/shared/rules/languages.js';
import { cardName, formatMoney, pickupTime } from '../../../src/shared/text/format.js';
import { html } from '../../platform/http/html.js';
import { hidden } from '../pages/page.js';

/**
 * @typedef {{ title: string, content: Markup }} View
 * @typedef {{ upcoming: { ride: Reservation, fee: number | null }[], owing: Reservation[] }} Consequences A ride under way has no fee.
 */

export const PATH = '/delete-account';

/** @param {string} language */
const startIn = (language) => `${PATH}?language=${language}`;

/**
 * @param {Locale} locale
 * @param {View} view
 * @param {string} [problem]
 */
export const framed = ({ t, language }, { title, content }, problem) => ({
  language,
  title,
  body: html`<header>${t('app.name')}</header>
    <main>
      <h1>${title}</h1>
      ${problem && html`<p class="problem" role="alert">${problem}</p>`} ${content}
    </main>`,
});

/**
 * @param {Locale} locale
 * @param {string} email
 */
export const emailView = ({ t, language }, email) => ({
  title: t('deletionPage.title'),
  content: html`<p class="muted">${t('deletionPage.intro')}</p>
    <form method="post" action="${PATH}/code?language=${language}" novalidate>
      <label for="email">${t('signIn.email')}</label>
      <input
        id="email"
        name="email"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        value="${email}"
      />
      <button>${t('signIn.send')}</button>
    </form>
    <nav aria-label="${t('pages.languages')}">
      ${LANGUAGES.map(
        (each) =>
          html`<a href="${startIn(each)}" lang="${each}" ${each === language && html`aria-current="true"`}
            >${t('pages.languageName', { lng: each })}</a
          >`,
      )}
    </nav>`,
});

/**
 * @param {Locale} locale
 * @param {string} email
 */
export const codeView = ({ t, language }, email) => ({
  title: t('signIn.codeTitle'),
  content: html`<p class="muted">${t('signIn.codeSent', { email })}</p>
    <form method="post" action="${PATH}/review?language=${language}">
      ${hidden({ email })}
      <label for="code">${t('signIn.code')}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" autofocus />
      <button>${t('deletionPage.continue')}</button>
    </form>
    <a class="aside" href="${startIn(language)}">${t('deletionPage.otherAddress')}</a>`,
});

/**
 * @param {Locale} locale
 * @param {string} email
 */
export const noAccountView = ({ t, language }, email) => ({
  title: t('deletionPage.noAccountTitle'),
  content: html`<p>${t('deletionPage.noAccount', { email })}</p>
    <a class="aside" href="${startIn(language)}">${t('deletionPage.otherAddress')}</a>`,
});

/**
 * @param {Locale} locale
 * @param {string} heading
 * @param {[Reservation, string][]} rides Each with what becomes of it.
 */
const rideList = (locale, heading, rides) =>
  rides.length > 0 &&
  html`<h2>${heading}</h2>
    <ul class="rows">
      ${rides.map(
        ([ride, consequence]) =>
          html`<li>
            <span>${pickupTime(locale, ride)}</span>
            <span class="muted">${ride.dropoff.address}</span>
            <span>${consequence}</span>
          </li>`,
      )}
    </ul>`;

/**
 * @param {Locale} locale
 * @param {{ email: string, pass: string }} proved
 * @param {Consequences} consequences
 */
export function reviewView(locale, { email, pass }, { upcoming, owing }) {
  const { t, language } = locale;
  /** @type {[Reservation, string][]} */
  const debts = owing.map((ride) => [
    ride,
    t('deletion.stillCharged', {
      amount: formatMoney(locale, ride.charge.due, ride.charge.currency),
      card: cardName(locale, ride.card),
    }),
  ]);
  /** @type {[Reservation, string][]} */
  const endings = upcoming.map(({ ride, fee }) => [
    ride,
    fee
      ? t('deletion.cancelledFor', { fee: formatMoney(locale, fee, ride.fare.currency) })
      : t(fee === null ? 'deletion.underWay' : 'deletion.cancelledFree'),
  ]);
  const fees = Object.fromEntries(upcoming.flatMap(({ ride, fee }) => (fee ? [[ride.id, fee]] : [])));
  return {
    title: t('deletionPage.title'),
    content: html`<p>${t('deletionPage.account', { email })}</p>
      <p>${t('deletion.body')}</p>
      <p class="muted">${t('deletion.kept')}</p>
      ${rideList(locale, t('deletion.owed'), debts)} ${rideList(locale, t('deletion.rides'), endings)}
      <form method="post" action="${PATH}/confirm?language=${language}">
        ${hidden({ ...fees, email, pass })}
        <button class="danger">${t('deletion.submit')}</button>
      </form>`,
  };
}

/** @param {Locale} locale */
export const doneView = ({ t }) => ({
  title: t('deletionPage.doneTitle'),
  content: html`<p>${t('deletionPage.done')}</p>`,
});
