/** The only addresses that a stand-in calls. */
export const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\]):\d+$/;
