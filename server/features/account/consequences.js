/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Context } from '../../context.js' */
/** @import { Ride } from '../rides/record.js' */
import { isOpen } from '../../../src/shared/rules/status.js';
import { addressOf, cardName, formatMoney, pickupTime } from '../../../src/shared/text/format.js';
import { isCancellable } from '../booking/cancel.js';
import { balanceOf } from '../rides/bill/balance.js';
import { feeToCancel } from '../rides/deadlines.js';
import { unsettledRidesOf } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';

/**
 * What deletion would do to a rider's rides, in the app's own words, and the fees that they would be agreeing to.
 * @param {Context} context
 * @param {Locale} locale
 * @param {string} userId
 */
export async function consequencesFor({ db, now }, locale, userId) {
  const { t } = locale;
  const rides = await unsettledRidesOf(db, userId);
  const open = rides.filter(({ status }) => isOpen(status));
  const fees = Object.fromEntries(
    open.filter(isCancellable).flatMap((ride) => {
      const fee = feeToCancel(ride, now());
      return fee > 0 ? [[ride.id, fee]] : [];
    }),
  );
  /** @type {(ride: Ride, consequence: string) => object} */
  const row = (ride, consequence) => ({
    time: pickupTime(locale, reservationOf(ride)),
    dropoff: addressOf(locale, ride.itinerary.dropoff),
    consequence,
  });
  /** @type {(ride: Ride, amount: number) => string} */
  const money = ({ bill }, amount) => formatMoney(locale, amount, bill.fare.currency);
  return {
    fees,
    owing: rides
      .filter((ride) => !isOpen(ride.status) && balanceOf(ride).due > 0)
      .map((ride) =>
        row(
          ride,
          t('deletion.stillCharged', {
            amount: money(ride, balanceOf(ride).due),
            card: cardName(locale, ride.payment.card),
          }),
        ),
      ),
    upcoming: open.map((ride) =>
      row(
        ride,
        ride.id in fees
          ? t('deletion.cancelledFor', { fee: money(ride, fees[ride.id]) })
          : t(isCancellable(ride) ? 'deletion.cancelledFree' : 'deletion.underWay'),
      ),
    ),
  };
}
