/** @import { FoundPlace, Place, Point, SavedPlace } from '../../shared/rules/types.js' */
/** @import { Sighting } from '../slices/whereabouts.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';
import { findRider } from './findRider.js';

const PLACES = '/me/places';

export const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<{ q: string } & Partial<Point>, { places: FoundPlace[], tooBroad: string[] }>} */
    searchPlaces: build.query({ query: (params) => ({ url: '/places/search', params }) }),
    /** @type {Query<void, Sighting>} */
    findRider: build.query({
      queryFn: async (_none, context) => ({ data: await findRider(context) }),
      structuralSharing: false,
    }),
    /** @type {Query<void, { places: SavedPlace[] }>} */
    savedPlaces: build.query({ query: () => ({ url: PLACES }) }),
    /** @type {Mutation<Place & { label: string }, SavedPlace>} */
    savePlace: build.mutation({
      query: ({ label, address, lat, lng, timezone, countryCode }) => ({
        method: 'POST',
        url: PLACES,
        data: { label, address, lat, lng, timezone, countryCode },
      }),
    }),
    /** @type {Mutation<{ id: string, label: string }, SavedPlace>} */
    renamePlace: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `${PLACES}/${id}`, data }),
    }),
    /** @type {Mutation<string, null>} */
    removePlace: build.mutation({ query: (id) => ({ method: 'DELETE', url: `${PLACES}/${id}` }) }),
  }),
});
