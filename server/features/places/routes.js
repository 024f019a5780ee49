/** @import { Api, FastifyRequest } from 'fastify' */
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
import { object } from 'yup';
import { labelField, searchField } from '../../../src/shared/rules/inputs.js';
import { idParams, latField, lngField, placeSchema } from '../../platform/http/input.js';
import { spokenBy } from '../../platform/http/language.js';
import { listOf, nothing, orNull, shape, text } from '../../platform/http/schemas.js';
import { withCoverage } from '../markets/coverage.js';
import { listPlaces, removePlace, renamePlace, savePlace } from './saved.js';
import { foundPlaceReply, savedPlaceReply } from './schemas.js';

const SEARCH = {
  querystring: object({ q: searchField, lat: latField, lng: lngField }),
  response: { 200: shape({ places: listOf(foundPlaceReply), tooBroad: listOf(text) }) },
};
const REVERSE = {
  querystring: object({ lat: latField.required(), lng: lngField.required() }),
  response: { 200: shape({ place: orNull(foundPlaceReply) }) },
};
const LIST = { response: { 200: shape({ places: listOf(savedPlaceReply) }) } };
const SAVE = { body: placeSchema.shape({ label: labelField }), response: { 200: savedPlaceReply } };
const RENAME = { params: idParams, body: object({ label: labelField }), response: { 200: savedPlaceReply } };
const REMOVE = { params: idParams, response: { 204: nothing } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function placeRoutes(api, { db, geocoder, limits, markets }) {
  /** @param {Place} place */
  const covered = (place) => withCoverage(markets, place);

  /** @param {Pick<FastifyRequest, 'userId' | 'email'>} request */
  async function spendSearch({ userId, email }) {
    await limits.pace('searchesPerRider', userId);
    await limits.spend('searchesPerEmailDaily', email);
  }

  api.get('/places/search', { schema: SEARCH }, async (request) => {
    const { q, lat, lng } = request.query;
    await spendSearch(request);
    const { places, areas } = await geocoder.search(
      q,
      spokenBy(request).language,
      lat === undefined || lng === undefined ? undefined : { lat, lng },
    );
    return { places: places.map(covered), tooBroad: areas.map(({ address }) => address) };
  });

  api.get('/places/reverse', { schema: REVERSE }, async (request) => {
    await spendSearch(request);
    const place = await geocoder.placeAt(request.query, spokenBy(request).language);
    return { place: place && covered(place) };
  });

  api.get('/me/places', { schema: LIST }, async ({ userId }) => ({
    places: (await listPlaces(db, userId)).map(covered),
  }));

  api.post('/me/places', { schema: SAVE }, async ({ userId, body }) =>
    covered(await savePlace(db, userId, body)),
  );

  api.patch('/me/places/:id', { schema: RENAME }, async ({ userId, params, body }) =>
    covered(await renamePlace(db, userId, { ...params, ...body })),
  );

  api.delete('/me/places/:id', { schema: REMOVE }, async ({ userId, params }, reply) => {
    await removePlace(db, userId, params.id);
    reply.code(204);
  });
}
