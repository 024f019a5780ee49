export { PlainMap as RideMap } from './PlainMap.js';
