/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
import { v7 as newId } from 'uuid';
import { object } from 'yup';
import { labelField, searchField } from '../../src/shared/rules/inputs.js';
import { LIMITS } from '../../src/shared/rules/limits.js';
import { lockRider } from '../account/riders.js';
import { idParam, latField, lngField, parse, placeSchema } from '../http/input.js';
import { withCoverage } from '../markets/coverage.js';
import { found, Problem } from '../problem.js';
import { placeAt, searchPlaces } from './geocoder.js';

const searchQuery = object({ q: searchField, lat: latField, lng: lngField });
const pointQuery = object({ lat: latField.required(), lng: lngField.required() });
const newPlace = placeSchema.shape({ label: labelField });

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function placeRoutes(api, context) {
  const { db, limits, markets } = context;

  api.get('/places/search', async ({ userId, query }) => {
    const { q, lat, lng } = parse(searchQuery, query);
    await limits.spend('searchesPerRider', userId);
    const places = await searchPlaces(
      context,
      q,
      lat === undefined || lng === undefined ? undefined : { lat, lng },
    );
    return { places: places.map((place) => withCoverage(markets, place)) };
  });

  api.get('/places/reverse', async ({ userId, query }) => {
    const point = parse(pointQuery, query);
    await limits.spend('searchesPerRider', userId);
    const place = await placeAt(context, point);
    return { place: place && withCoverage(markets, place) };
  });

  api.get('/me/places', async ({ userId }) => {
    const places = await db
      .selectFrom('savedPlaces')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('id')
      .execute();
    return { places: places.map((place) => withCoverage(markets, place)) };
  });

  api.post('/me/places', async ({ userId, body }) => {
    const place = { ...parse(newPlace, body), id: newId(), userId };
    await db.transaction().execute(async (trx) => {
      await lockRider(trx, userId);
      const saved = await trx
        .selectFrom('savedPlaces')
        .select('label')
        .where('userId', '=', userId)
        .execute();
      if (saved.some(({ label }) => label.toLowerCase() === place.label.toLowerCase())) {
        throw new Problem('LABEL_TAKEN', { field: 'label' });
      }
      if (saved.length >= LIMITS.savedPlaces) throw new Problem('TOO_MANY_PLACES');
      await trx.insertInto('savedPlaces').values(place).execute();
    });
    return withCoverage(markets, place);
  });

  api.delete('/me/places/:id', async (request, reply) => {
    found(
      await db
        .deleteFrom('savedPlaces')
        .where('id', '=', idParam(request))
        .where('userId', '=', request.userId)
        .returning('id')
        .executeTakeFirst(),
    );
    reply.code(204);
  });
}
