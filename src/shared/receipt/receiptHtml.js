/** @import { Reservation } from '../rules/types.js' */
/** @import { Locale } from '../text/locale.js' */
import { capitalised } from '../text/format.js';
import { given, receiptOf } from '../text/receiptOf.js';
import { note, printedPage, rows, section, sum } from './printedPage.js';

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export function receiptHtml(locale, ride) {
  const { t } = locale;
  const receipt = receiptOf(locale, ride);
  const trip = [...given(t('ride.reference'), ride.reference), ...receipt.stops, ...receipt.trip];
  return printedPage(locale, {
    fileName: t('receipt.fileName', { number: receipt.number }),
    title: t('receipt.title'),
    subtitles: receipt.headline.map(capitalised),
    issuers: [receipt.operator],
    blocks: [
      ...section(t('billing.billedTo'), rows(receipt.customer)),
      ...section(t('receipt.charges'), [sum(receipt.lines, receipt.total), ...note(receipt.chargeNote)]),
      ...section(t('receipt.payment'), [...rows(receipt.payments), ...note(receipt.paymentNote)]),
      ...section(t('receipt.documents.title'), rows(receipt.documents)),
      ...section(t('ride.trip'), rows(trip)),
    ],
    footer: receipt.zoneNote,
  });
}
