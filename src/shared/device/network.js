import NetInfo from '@react-native-community/netinfo';

/**
 * Calls back when the phone's network changes, which is only a hint to ask the API.
 * @param {() => void} listener
 * @returns {() => void} Stops listening.
 */
export function onNetworkChange(listener) {
  // NetInfo would otherwise test reachability against a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(listener);
}
