/** @import { Api, FastifyRequest } from 'fastify' */
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { orNull, shape, text, typed } from '../../../src/shared/rules/shapes/parts.js';
import { foundPlaceShape, savedPlaceShape } from '../../../src/shared/rules/shapes/places.js';
import { idInPath, noBody, numberInQuery, placeInput, pointInput } from '../../platform/http/fields.js';
import { spokenBy } from '../../platform/http/language.js';
import { withCoverage } from '../markets/coverage.js';
import { listPlaces, removePlace, renamePlace, savePlace } from './saved.js';

const lat = numberInQuery(pointInput.properties.lat);
const lng = numberInQuery(pointInput.properties.lng);
const label = typed(TEXT_RULES.label);

const SEARCH = {
  operationId: 'searchPlaces',
  querystring: Type.Object({ q: typed(TEXT_RULES.search), lat: Type.Optional(lat), lng: Type.Optional(lng) }),
  response: { 200: shape({ places: Type.Array(foundPlaceShape), tooBroad: Type.Array(text) }) },
};
const REVERSE = {
  operationId: 'findPlaceAt',
  querystring: Type.Object({ lat, lng }),
  response: { 200: shape({ place: orNull(foundPlaceShape) }) },
};
const LIST = {
  operationId: 'listSavedPlaces',
  response: { 200: shape({ places: Type.Array(savedPlaceShape) }) },
};
const SAVE = {
  operationId: 'savePlace',
  body: Type.Object({ ...placeInput.properties, label }),
  response: { 200: savedPlaceShape },
};
const RENAME = {
  operationId: 'renameSavedPlace',
  params: idInPath,
  body: Type.Object({ label }),
  response: { 200: savedPlaceShape },
};
const REMOVE = { operationId: 'removeSavedPlace', params: idInPath, response: { 204: noBody } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function placeRoutes(api, { db, geocoder, limits, markets }) {
  /**
   * @template {Place} P
   * @param {P} place
   */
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
