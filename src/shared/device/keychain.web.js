// A browser has no keychain; the origin's own storage is the nearest thing.

/** @param {string} name */
export const readSecret = async (name) => localStorage.getItem(name);

/**
 * @param {string} name
 * @param {string} value
 */
export const writeSecret = async (name, value) => localStorage.setItem(name, value);

/** @param {string} name */
export const clearSecret = async (name) => localStorage.removeItem(name);
