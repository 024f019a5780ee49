// A browser has no keychain; the origin's own storage is the nearest thing.
const KEY = 'session-token';

export const readToken = async () => localStorage.getItem(KEY);

/** @param {string} token */
export const writeToken = async (token) => localStorage.setItem(KEY, token);

export const clearToken = async () => localStorage.removeItem(KEY);
