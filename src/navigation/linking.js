/** @import { LinkingOptions } from '@react-navigation/native' */
/** @import { Routes } from '../shared/types.js' */
import { getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { SCREEN_NAMES, SCREENS } from './screens.js';

/** An id goes into the path of a call, so a URL may not make more of it than an id. */
const ID = /^[\w-]+$/;

/**
 * The screens under one that was opened by its URL, lowest first.
 * @param {keyof Routes} name
 * @param {unknown} id
 * @returns {{ name: keyof Routes, params?: object }[]}
 */
function screensUnder(name, id) {
  const { above } = SCREENS[name];
  if (!above) return [];
  return [
    ...screensUnder(above, id),
    { name: above, params: SCREENS[above].path.includes(':id') ? { id } : undefined },
  ];
}

/**
 * The phone apps register no scheme, so only a browser has URLs.
 * @type {LinkingOptions<Routes>}
 */
export const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    screens: Object.fromEntries(
      SCREEN_NAMES.map((name) => [name, { path: SCREENS[name].path, screens: SCREENS[name].tabs }]),
    ),
  },
  getStateFromPath(path, config) {
    const route = getStateFromPath(path, config)?.routes.at(-1);
    /** @type {Record<string, unknown>} */
    const params = { ...route?.params };
    if (!route || (params.id && !ID.test(String(params.id)))) return undefined;
    const name = /** @type {keyof Routes} */ (route.name);
    const opens = SCREENS[name].opensWith?.(params) ?? true;
    return { routes: [...screensUnder(name, params.id), ...(opens ? [route] : [])] };
  },
};
