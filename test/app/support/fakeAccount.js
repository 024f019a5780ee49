import { placeAt, PLACES } from './examples.js';
import { refusal, reply } from './replies.js';

export const accountRoutes = (api) => ({
  'GET /health': () => ({ status: 'ok', sandbox: false, standIns: api.standIns }),
  'POST /auth/code': () => reply(204),
  'POST /auth/token': ({ body }) =>
    body.code === '123456' ? { token: `token-${api.user.id}`, user: api.user } : refusal(422, 'CODE_WRONG'),
  'DELETE /auth/token': () => reply(204),
  'GET /me': () => api.user,
  'PATCH /me': ({ body }) => (api.user = { ...api.user, ...body }),
  'POST /me/deletion': () => reply(202),
  'GET /places/reverse': ({ params }) => ({ place: placeAt(params) }),
  'GET /places/search': ({ params }) => ({
    places: PLACES.filter(({ address }) => address.includes(params.q)),
    tooBroad: ['London, United Kingdom'].filter((address) => address.includes(params.q)),
  }),
  'GET /me/places': () => ({ places: api.places }),
  'POST /me/places': ({ body }) => {
    api.places = [
      ...api.places,
      { ...body, id: `place-${api.places.length}`, userId: api.user.id, served: true },
    ];
    return api.places.at(-1);
  },
  'PATCH /me/places/:id': ({ id, body }) => {
    api.places = api.places.map((place) => (place.id === id ? { ...place, ...body } : place));
    return api.places.find((place) => place.id === id) ?? refusal(404, 'NOT_FOUND');
  },
  'DELETE /me/places/:id': ({ id }) => {
    api.places = api.places.filter((place) => place.id !== id);
    return reply(204);
  },
});
