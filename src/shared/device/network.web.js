/**
 * @param {() => void} listener
 * @returns {() => void} Stops listening.
 */
export function onNetworkChange(listener) {
  const listening = new AbortController();
  window.addEventListener('online', listener, { signal: listening.signal });
  window.addEventListener('offline', listener, { signal: listening.signal });
  return () => listening.abort();
}
