/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Passkey } from '../../shared/rules/types.js' */
/** @import { PushPermission } from '../../shared/types.js' */
/** @import { Switches } from '../api/pushApi.js' */
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi.js';
import { passkeysApi } from '../api/passkeysApi.js';
import { pushApi } from '../api/pushApi.js';
import { signedOut } from '../events.js';

/** @type {{ passkeys: Passkey[] | null, notifications: Switches | null, pushPermission: PushPermission | null }} */
const initialState = { passkeys: null, notifications: null, pushPermission: null };

const { passkeys, addPasskey, removePasskey } = passkeysApi.endpoints;
const { confirmEmail, signOutElsewhere } = accountApi.endpoints;
const { notifications, saveNotifications } = pushApi.endpoints;

/** What only Profile's screens show, and so is not stored. Each is null until first read. */
export const settings = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    pushPermissionRead(state, /** @type {PayloadAction<PushPermission>} */ { payload }) {
      state.pushPermission = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(passkeys.matchFulfilled, (state, { payload }) => {
        state.passkeys = payload.passkeys;
      })
      .addMatcher(addPasskey.matchFulfilled, (state, { payload }) => {
        state.passkeys = [...(state.passkeys ?? []).filter(({ id }) => id !== payload.id), payload];
      })
      .addMatcher(removePasskey.matchFulfilled, (state, { meta }) => {
        state.passkeys = (state.passkeys ?? []).filter(({ id }) => id !== meta.arg.originalArgs);
      })
      .addMatcher(isAnyOf(confirmEmail.matchFulfilled, signOutElsewhere.matchFulfilled), (state) => {
        state.passkeys = null;
      })
      .addMatcher(
        isAnyOf(notifications.matchFulfilled, saveNotifications.matchFulfilled),
        (state, { payload }) => {
          state.notifications = payload;
        },
      ),
});

export const { pushPermissionRead } = settings.actions;
