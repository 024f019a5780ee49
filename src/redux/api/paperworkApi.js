/** @import { AxiosResponseTransformer } from 'axios' */
/** @import { Statement } from '../../shared/rules/statement.js' */
/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import axios from 'axios';
import { TIMEOUTS } from '../http.js';
import { baseApi } from './baseApi.js';

/** @typedef {{ billingDetails?: string | null, expenseReference?: string | null }} ReceiptChanges */

const timeout = TIMEOUTS.download;

/**
 * A reply of bare text counts as a hotel's sign-in page, unless it says that it is CSV.
 * @type {AxiosResponseTransformer[]}
 */
const readCsv = [
  ...[axios.defaults.transformResponse ?? []].flat(),
  (data, headers) => (String(headers['content-type']).startsWith('text/csv') ? { csv: data } : data),
];

export const paperworkApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<ReceiptChanges & { id: string }, Reservation>} */
    changeReceipt: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/reservations/${id}/receipt`, data }),
    }),
    /** @type {Query<void, { months: string[] }>} */
    statementMonths: build.query({ query: () => ({ url: '/me/statements' }) }),
    /** @type {Query<string, Statement>} */
    statement: build.query({ query: (month) => ({ url: `/me/statements/${month}`, timeout }) }),
    /** @type {Mutation<string, string>} */
    statementCsv: build.mutation({
      query: (month) => ({ url: `/me/statements/${month}/csv`, timeout, transformResponse: readCsv }),
      // Reading it as text drops the mark that tells a spreadsheet that it is UTF-8.
      transformResponse: (/** @type {{ csv: string }} */ { csv }) => csv.replace(/^\ufeff?/, '\ufeff'),
    }),
  }),
});
