/** @import { Question } from '../../shared/rules/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';

/** @typedef {{ rideId: string } & Pick<Question, 'id' | 'kind' | 'text'>} NewQuestion */

export const questionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<string, { questions: Question[] }>} */
    questions: build.query({ query: (rideId) => ({ url: `/reservations/${rideId}/questions` }) }),
    /** @type {Mutation<NewQuestion, Question>} */
    askQuestion: build.mutation({
      query: ({ rideId, ...data }) => ({ method: 'POST', url: `/reservations/${rideId}/questions`, data }),
    }),
  }),
});
