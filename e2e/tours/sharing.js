import { GRACE } from '../support/riding.js';

export const SHARING_TOURS = {
  async 'sharing a ride'({ stack, inspect, signInAs }) {
    const rider = await stack.signUp();
    await rider.book({}, GRACE);
    const phone = await signInAs(rider);
    const { t, starting } = phone;
    await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await phone.openRide(t('reservations.upcoming'), t('statuses.REQUESTED'));
    await phone.find('button', starting(t('share.title'))).scrollIntoViewIfNeeded();
    await inspect(phone, 'share-row');
    await phone.tap(starting(t('share.title')));
    await phone.tap(t('share.submit'));
    await phone.sees(t('share.copied'));
    await inspect(phone, 'share');
  },
};
