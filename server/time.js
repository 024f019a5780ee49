/** @param {number} time */
export const iso = (time) => new Date(time).toISOString();
