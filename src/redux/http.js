/** @import { Dispatch } from '@reduxjs/toolkit' */
/** @import { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query' */
/** @import { AxiosRequestConfig, AxiosResponse } from 'axios' */
/** @import { Problem } from '../shared/types.js' */
import axios from 'axios';
import { API_ADDRESS } from '../shared/device/apiAddress';
import { phoneRegion } from '../shared/device/phoneLocale.js';
import { asProblem } from '../shared/problem.js';
import { SECOND } from '../shared/rules/limits.js';
import { i18n } from '../shared/text/i18n.js';
import { apiAnswered, apiUnreachable, tokenRejected } from './events.js';

export const TIMEOUTS = {
  /** An API slower than this counts as offline. */
  ordinary: 10 * SECOND,
  /** The API holds a long poll for 25 s. */
  longPoll: 35 * SECOND,
  /** A month's statement can hold thousands of rides. */
  download: 60 * SECOND,
  /** The card gateway may take 60 s. */
  gateway: 75 * SECOND,
};

/** Their replies are the same for everyone, and so outlast a sign-in. */
const COMMON_PATHS = ['/health', '/markets'];
const PUBLIC_PATHS = [...COMMON_PATHS, '/auth/code', '/auth/token', '/auth/passkey', '/auth/passkey/options'];

export const http = axios.create({ baseURL: API_ADDRESS, timeout: TIMEOUTS.ordinary, validateStatus: null });

/** @param {string | null} token */
const authorization = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

/** It decides the language of sign-in emails and of addresses. */
const acceptLanguage = () => ({
  'Accept-Language': [i18n.language, phoneRegion()].filter(Boolean).join('-'),
});

/**
 * How far the API's clock is ahead of the phone's. The header drops fractions of a second.
 * @param {AxiosResponse} response
 */
function clockOffsetOf({ headers }) {
  const serverTime = Date.parse(headers.date);
  return Number.isNaN(serverTime) ? null : serverTime + SECOND / 2 - Date.now();
}

/**
 * False for a proxy's error page or a hotel's sign-in page, and for an API without its database.
 * @param {AxiosResponse} response
 */
function isFromWorkingApi({ status, data }) {
  if (status >= 400) return typeof data?.code === 'string' && data.code !== 'UNAVAILABLE';
  return typeof data === 'object' || status === 202 || status === 204;
}

/**
 * Rejects unless the token is known to work no more.
 * @param {string} token One that the rider has signed out of.
 */
export async function revokeToken(token) {
  const response = await http.delete('/auth/token', { headers: authorization(token) });
  const revoked = isFromWorkingApi(response) && (response.status < 300 || response.status === 401);
  if (!revoked) throw new Error(`The token was not revoked: ${response.status}`);
}

/**
 * Every call of the rider's goes through here, so this is where the app learns that it is offline or signed out.
 * @param {AxiosRequestConfig} request
 * @param {Pick<BaseQueryApi, 'signal' | 'getState'> & { dispatch: Dispatch }} context
 * @returns {Promise<QueryReturnValue<unknown, Problem, {}>>}
 */
export async function callApi(request, { signal, dispatch, getState }) {
  const currentToken = () => /** @type {{ session: { token: string | null } }} */ (getState()).session.token;
  const token = currentToken();
  // Screens outlive a sign-out by a moment, and would fetch again what it has just cleared.
  if (!token && !PUBLIC_PATHS.includes(request.url ?? '')) return { error: { code: 'ABORTED' } };
  const response = await http
    .request({ ...request, signal, headers: { ...acceptLanguage(), ...authorization(token) } })
    .catch(() => null);

  const isForAnotherRider = token !== currentToken() && !COMMON_PATHS.includes(request.url ?? '');
  if (signal.aborted || isForAnotherRider) return { error: { code: 'ABORTED' } };
  if (!response || !isFromWorkingApi(response)) {
    dispatch(apiUnreachable());
    return { error: { code: 'OFFLINE' } };
  }
  dispatch(apiAnswered({ clockOffset: clockOffsetOf(response) }));
  if (response.status < 400) return { data: response.data || null };
  if (response.status === 401 && token) dispatch(tokenRejected());
  return { error: asProblem(response.data) };
}
