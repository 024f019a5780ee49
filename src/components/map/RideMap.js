import { GoogleMap } from './GoogleMap.js';
import { PlainMap } from './PlainMap.js';

/** Google's map crashes without a key. */
export const RideMap = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ? GoogleMap : PlainMap;
