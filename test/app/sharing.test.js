import Share from 'react-native-share';
import { expectNoText, expectText, openWith, tap, wait } from './support/app.js';
import { aRide, cancelledFree, SHARE_URL } from './support/examples.js';

const GUEST = { passengerName: 'Grace Hopper', passengerPhone: '+12125550147' };

test('the link goes to the share sheet, and sharing can be stopped', async () => {
  const api = await openWith(aRide());
  await tap('Share this ride');
  expectNoText('Stop sharing');
  await tap('Share link');
  expect(Share.open.mock.calls).toEqual([
    [{ message: `Follow this ride: ${SHARE_URL}`, failOnCancel: false }],
  ]);

  await tap('Stop sharing');
  expectText('The link no longer works');
  expectNoText('Anyone with the link can follow it');

  api.change('ride', cancelledFree('RIDER'));
  await wait();
  expectNoText('Share this ride');
});

test("a guest's ride warns that the link is theirs too; without a sheet it is shown, until it ends", async () => {
  const api = await openWith(aRide({ ...GUEST, isShared: true }));
  await tap('Anyone with the link can follow it');
  expectText(/texts to Grace Hopper/);
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  await tap('Share link');
  expectText(SHARE_URL);

  api.change('ride', { isShared: false });
  await wait();
  expectNoText(SHARE_URL);
});
