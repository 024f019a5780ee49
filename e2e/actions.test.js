// Every action against every trouble. A row says:
//   request      the call that the action makes
//   arrange      what the rider has beforehand (optional)
//   device       what the phone is opened with (optional)
//   reach        the way from Home to the action's button
//   button       that button, with its `role` if it has another; or else `press` and `pressTwice`
//   showsDone    what the screen shows once it is done
//   isDoneOnce   what the server holds then
//   meanwhile    what a second device does
// Where a trouble should end otherwise than done, `afterLostRequest` and `afterLostReply` take the
// rider on to done, and `afterChange` checks the other ending.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { en } from '../src/shared/text/en.js';
import { ACCOUNT_ACTIONS } from './actions/account.js';
import { CARD_ACTIONS } from './actions/cards.js';
import { HELP_ACTIONS } from './actions/help.js';
import { PAPERWORK_ACTIONS } from './actions/paperwork.js';
import { PASSKEY_ACTIONS } from './actions/passkeys.js';
import { PLACE_ACTIONS } from './actions/places.js';
import { RIDE_ACTIONS } from './actions/rides.js';
import { SETTINGS_ACTIONS } from './actions/settings.js';
import { SHARING_ACTIONS } from './actions/sharing.js';
import { TROUBLES } from './actions/troubles.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';

// Each part has its own server, since one allows only so many sign-ins from an address.
const TABLE = {
  account: ACCOUNT_ACTIONS,
  settings: { ...SETTINGS_ACTIONS, ...PASSKEY_ACTIONS, ...HELP_ACTIONS },
  paperwork: PAPERWORK_ACTIONS,
  cards: CARD_ACTIONS,
  places: PLACE_ACTIONS,
  rides: RIDE_ACTIONS,
  sharing: SHARING_ACTIONS,
};

// An action does not pass the type check without its sentence in `en.actions`.
test('every action is in the table', () => {
  assert.deepEqual(Object.values(TABLE).flatMap(Object.keys).sort(), Object.keys(en.actions).sort());
});

for (const [part, rows] of Object.entries(TABLE)) {
  describe(`actions on ${part}`, { concurrency: 3 }, () => {
    const { stack, check } = useApp();
    for (const [name, row] of Object.entries(rows)) {
      for (const [title, trouble] of Object.entries(TROUBLES)) {
        check(`${name} against ${title}`, async ({ install, signInAs }) => {
          const scene = { stack, rider: await returningRider(stack) };
          await row.arrange?.(scene);
          scene.phone = await (row.signedOut ? install(row.device) : signInAs(scene.rider, row.device));
          await row.reach(scene);
          await trouble(scene, row, en.actions[name]);
        });
      }
    }
  });
}
