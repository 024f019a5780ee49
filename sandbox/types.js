/**
 * What every stand-in is given.
 * @typedef {object} Context
 * @property {ReturnType<typeof import('./store.js').openStore>} store
 * @property {() => number} now The sandbox clock, in milliseconds.
 * @property {ReturnType<typeof import('./faults.js').serveFaults>} faults
 */

/** @typedef {{ lat: number, lng: number }} Point */

export {};
