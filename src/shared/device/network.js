import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise test reachability against a host of Google's. Configuring it drops every
// listener, so it is done once.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls back when the phone's network changes, which is only a hint to ask the API.
 * @param {() => void} listener
 * @returns {() => void} Stops listening.
 */
export const onNetworkChange = (listener) => NetInfo.addEventListener(listener);
