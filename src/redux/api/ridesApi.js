/** @import { InfiniteQueryDefinition } from '@reduxjs/toolkit/query' */
/** @import { PassengerFilter } from '../../shared/passengers.js' */
/** @import { FoundFlight, MarketFacts, Message, Quote, Reservation, Route, Thread, VehiclePosition } from '../../shared/rules/types.js' */
/** @import { RideDetails, Trip } from '../../shared/types.js' */
/** @import { Proof } from '../actions/withBank.js' */
/** @import { callApi } from '../http.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { TIMEOUTS } from '../http.js';
import { baseApi } from './baseApi.js';
import { fetchUpcomingRides } from './fetchUpcomingRides.js';

/**
 * @typedef {RideDetails & Proof & { quoteId: string, paymentMethodId: string, flightId?: string, minutesAfterLanding?: number }} Booking
 * @typedef {{ reservations: Reservation[], nextCursor: string | null }} RidePage
 * @typedef {{ reservation: Reservation | null, position: VehiclePosition | null, thread: Thread | null }} RideNews
 */

const timeout = TIMEOUTS.gateway;

export const ridesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, { markets: MarketFacts[] }>} */
    markets: build.query({ query: () => ({ url: '/markets' }) }),
    /** @type {Query<{ number: string, airport: string, date: string }, FoundFlight>} */
    flight: build.query({ query: ({ number, ...params }) => ({ url: `/flights/${number}`, params }) }),
    /** @type {Query<Trip, { quotes: Quote[], route: Route }>} */
    quotes: build.query({
      query: (data) => ({ method: 'POST', url: '/quotes', data }),
      providesTags: ['Quotes'],
    }),
    /** @type {Mutation<Booking, Reservation>} */
    book: build.mutation({ query: (data) => ({ method: 'POST', url: '/reservations', data, timeout }) }),
    /** @type {Mutation<string, { reservation: Reservation | null }>} */
    withdrawQuote: build.mutation({
      query: (id) => ({ method: 'POST', url: `/quotes/${id}/withdraw`, data: {}, timeout }),
    }),
    /** @type {Query<void, { reservations: Reservation[], goneIds: string[] }>} */
    upcomingRides: build.query({ queryFn: (_none, context) => fetchUpcomingRides(context) }),
    /** @type {Query<string | null, RidePage>} */
    pastRides: build.query({
      query: (cursor) => ({ url: '/reservations', params: { scope: 'past', cursor } }),
    }),
    /**
     * These are not stored, since they would leave gaps in the list of everyone's rides.
     * @type {InfiniteQueryDefinition<PassengerFilter, string | null, typeof callApi, 'Quotes', RidePage, 'api'>}
     */
    pastRidesFor: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/reservations',
        params: { scope: 'past', ...queryArg, cursor },
      }),
    }),
    /** @type {Mutation<{ id: string, version: number } & Partial<Booking>, Reservation>} */
    editRide: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/reservations/${id}`, data, timeout }),
      invalidatesTags: (ride, _problem, { quoteId }) => (ride && quoteId ? ['Quotes'] : []),
    }),
    /** @type {Mutation<{ id: string, expectedFee: number }, Reservation>} */
    cancelRide: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/reservations/${id}/cancel`, data }),
    }),
    /** @type {Mutation<string, { url: string }>} */
    shareRide: build.mutation({
      query: (id) => ({ method: 'POST', url: `/reservations/${id}/share`, data: {} }),
    }),
    /** @type {Mutation<string, unknown>} */
    stopSharing: build.mutation({ query: (id) => ({ method: 'DELETE', url: `/reservations/${id}/share` }) }),
    /** @type {Mutation<{ id: string, version: number, after: number, thread?: number }, RideNews>} */
    awaitRideNews: build.mutation({
      query: ({ id, ...params }) => ({ url: `/reservations/${id}/live`, params, timeout: TIMEOUTS.longPoll }),
    }),
    /** @type {Mutation<{ rideId: string, id: string, text: string }, Message>} */
    sendMessage: build.mutation({
      query: ({ rideId, ...data }) => ({ method: 'POST', url: `/reservations/${rideId}/messages`, data }),
    }),
  }),
});
