/** @import { FoundPlace, Place, Point, SavedPlace } from '../../shared/rules/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';

export const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<{ q: string } & Partial<Point>, { places: FoundPlace[] }>} */
    searchPlaces: build.mutation({ query: (params) => ({ url: '/places/search', params }) }),
    /** @type {Mutation<Point, { place: FoundPlace | null }>} */
    placeAt: build.mutation({ query: (params) => ({ url: '/places/reverse', params }) }),
    /** @type {Query<void, { places: SavedPlace[] }>} */
    savedPlaces: build.query({ query: () => ({ url: '/me/places' }) }),
    /** @type {Mutation<Place & { label: string }, SavedPlace>} */
    savePlace: build.mutation({
      query: ({ label, address, lat, lng, timezone, countryCode }) => ({
        method: 'POST',
        url: '/me/places',
        data: { label, address, lat, lng, timezone, countryCode },
      }),
    }),
    /** @type {Mutation<string, null>} */
    removePlace: build.mutation({ query: (id) => ({ method: 'DELETE', url: `/me/places/${id}` }) }),
  }),
});
