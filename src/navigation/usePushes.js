/** @import { State } from '../redux/store.js' */
/** @import { Push } from '../shared/types.js' */
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'react-redux';
import { AFRESH } from '../redux/api/baseApi.js';
import { questionsApi } from '../redux/api/questionsApi.js';
import { ridesApi } from '../redux/api/ridesApi.js';
import { useAppDispatch } from '../redux/hooks/useStore.js';
import { listenForPushes } from '../shared/device/push';
import { endedWithoutRider, screenFor } from '../shared/rides.js';
import { showMessage } from '../shared/toast.js';

/** These already show whatever a push would tell of their ride. */
const LIVE_SCREENS = ['RideStatus', 'Receipt'];

/** A push refreshes its ride, and a tap on one opens it. */
export function usePushes() {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useStore();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const saved = () => /** @type {State} */ (store.getState()).saved;

    /** @param {string} id No ride is at version 0, so the poll answers at once. */
    function refresh(id) {
      const held = { id, version: 0, after: 0, ...(id in saved().threads && { thread: 0 }) };
      return dispatch(ridesApi.endpoints.awaitRideNews.initiate(held, { track: false }));
    }

    /** @param {Push} push */
    function isShowing({ rideId, opensHelp, body }) {
      const { name = '', params = {} } = navigation?.getCurrentRoute() ?? {};
      if (!('id' in params) || params.id !== rideId) return false;
      if (opensHelp) return name === 'Help';
      if (name === 'Messages') return saved().threads[rideId]?.messages.some(({ text }) => text === body);
      return LIVE_SCREENS.includes(name);
    }

    /** @param {Push} push */
    async function onArrival(push) {
      const { rideId: id, opensHelp, title } = push;
      if (opensHelp) dispatch(questionsApi.endpoints.questions.initiate(id, AFRESH));
      await refresh(id);
      if (title && !isShowing(push)) showMessage(title);
    }

    /** @param {Push} push */
    function onTap(push) {
      if (isShowing(push)) return;
      const { rideId: id, opensHelp } = push;
      const ride = saved().rides[id];
      // Help shows only a ride that the phone holds.
      if (opensHelp) refresh(id);
      // On top of whatever is open, so that nothing typed there is lost.
      navigation?.dispatch(
        StackActions.push(
          opensHelp ? 'Help' : ride && !endedWithoutRider(ride) ? screenFor(ride) : 'RideStatus',
          { id },
        ),
      );
    }

    return listenForPushes({ onArrival, onTap });
  }, [navigation, store, dispatch]);
}
