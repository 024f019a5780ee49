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
import { i18n } from '../shared/text/i18n.js';
import { showMessage } from '../shared/toast.js';

/** These keep their ride current. */
const LIVE_SCREENS = ['RideStatus', 'Receipt', 'Messages'];

/** A push refreshes its ride, and a tap on one opens it. */
export function usePushes() {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useStore();
  const dispatch = useAppDispatch();

  useEffect(() => {
    /** @param {string} id No ride is at version 0, so the poll answers at once. */
    const refresh = (id) =>
      dispatch(ridesApi.endpoints.awaitRideNews.initiate({ id, version: 0, after: 0 }, { track: false }));

    /** @param {Push} push The screen that is open, if it is where the push would lead or above that. */
    function screenAbout({ rideId, opensHelp }) {
      const { name = '', params = {} } = navigation?.getCurrentRoute() ?? {};
      const isAbout =
        'id' in params && params.id === rideId && (opensHelp ? name === 'Help' : LIVE_SCREENS.includes(name));
      return isAbout ? name : null;
    }

    /** @param {Push} push */
    function onArrival(push) {
      const { rideId: id, opensHelp, title = '' } = push;
      if (opensHelp) dispatch(questionsApi.endpoints.questions.initiate(id, AFRESH));
      refresh(id);
      const screen = screenAbout(push);
      // A thread shows little of its ride but its messages.
      const isShown =
        screen === 'Messages' ? title.endsWith(i18n.t('notices.message.title')) : screen !== null;
      if (title && !isShown) showMessage(title);
    }

    /** @param {Push} push */
    function onTap(push) {
      if (screenAbout(push)) return;
      const { rideId: id, opensHelp } = push;
      const ride = /** @type {State} */ (store.getState()).saved.rides[id];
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
