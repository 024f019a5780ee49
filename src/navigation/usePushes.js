/** @import { State } from '../redux/store.js' */
/** @import { Push } from '../shared/types.js' */
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'react-redux';
import { ridesApi } from '../redux/api/ridesApi.js';
import { useAppDispatch } from '../redux/hooks/useStore.js';
import { listenForPushes } from '../shared/device/push';
import { screenFor } from '../shared/rides.js';
import { showMessage } from '../shared/toast.js';

/** These already show whatever a push would tell of their ride. */
const LIVE_SCREENS = ['RideStatus', 'Receipt', 'Messages'];

/** A push refreshes its ride, and a tap on one opens it. */
export function usePushes() {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useStore();
  const dispatch = useAppDispatch();

  useEffect(() => {
    /** @param {string} id */
    function isShowing(id) {
      const { name = '', params = {} } = navigation?.getCurrentRoute() ?? {};
      return LIVE_SCREENS.includes(name) && 'id' in params && params.id === id;
    }

    /** @param {Push} push */
    function onArrival({ rideId: id, title }) {
      // No ride is at version 0, so the poll answers at once.
      dispatch(ridesApi.endpoints.awaitRideNews.initiate({ id, version: 0, after: 0 }, { track: false }));
      if (title && !isShowing(id)) showMessage(title);
    }

    /** @param {Push} push */
    function onTap({ rideId: id }) {
      if (isShowing(id)) return;
      const ride = /** @type {State} */ (store.getState()).saved.rides[id];
      // On top of whatever is open, so that nothing typed there is lost.
      navigation?.dispatch(StackActions.push(ride ? screenFor(ride) : 'RideStatus', { id }));
    }

    return listenForPushes({ onArrival, onTap });
  }, [navigation, store, dispatch]);
}
