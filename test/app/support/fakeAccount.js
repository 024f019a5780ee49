import { NOW, placeAt, PLACES } from './examples.js';
import { refusal, reply } from './replies.js';

/** Each is new, so that a test can tell which one a credential answers. */
const challenge = (api) => ({ options: { challenge: `challenge-${api.calls.length}` } });

const session = ({ user }) => ({ token: `token-${user.id}`, user, deviceKey: 'device-key' });

function keepPasskeys(api, ids) {
  api.passkeys = api.passkeys.filter(({ id }) => !ids || ids.includes(id));
}

export const accountRoutes = (api) => ({
  'GET /health': () => ({
    status: 'ok',
    sandbox: false,
    standIns: api.standIns,
    passkeyDomain: api.passkeyDomain,
  }),
  'POST /auth/code': () => reply(204),
  'POST /auth/token': ({ body }) => (body.code === '123456' ? session(api) : refusal(422, 'CODE_WRONG')),
  'DELETE /auth/token': () => reply(204),
  'POST /me/sign-out-elsewhere': ({ body }) => {
    keepPasskeys(api, body.keepPasskeys);
    return reply(204);
  },
  'GET /me': () => api.user,
  'PATCH /me': ({ body: { language, ...changes } }) => {
    api.user = { ...api.user, ...changes };
    if (language === undefined) return api.user;
    const spoken = language ?? api.user.phoneLocale.slice(0, 2);
    return (api.user = { ...api.user, language: spoken, hasChosenLanguage: language !== null });
  },
  'POST /me/email': ({ body }) => {
    api.newEmail = body.email;
    return reply(204);
  },
  'POST /me/email/confirm': ({ body }) => {
    if (!api.newEmail) return refusal(422, 'CODE_EXPIRED');
    if (body.code !== '123456') return refusal(422, 'CODE_WRONG');
    Object.assign(api, { user: { ...api.user, email: api.newEmail }, newEmail: null });
    keepPasskeys(api, body.keepPasskeys);
    return api.user;
  },
  'POST /auth/passkey/options': () => challenge(api),
  'POST /auth/passkey': () => session(api),
  'GET /me/passkeys': () => ({ passkeys: api.passkeys }),
  'POST /me/passkeys/options': () => challenge(api),
  'POST /me/passkeys': ({ body: { name = null } }) => {
    api.passkeys = [
      ...api.passkeys,
      {
        id: `passkey-${api.passkeys.length}`,
        name,
        createdAt: NOW,
        lastUsedAt: null,
        signedInHere: false,
        addedHere: true,
      },
    ];
    return api.passkeys.at(-1);
  },
  'DELETE /me/passkeys/:id': ({ id }) => {
    api.passkeys = api.passkeys.filter((passkey) => passkey.id !== id);
    return reply(204);
  },
  'POST /me/devices': () => reply(204),
  'GET /me/notifications': () => api.notifications,
  'PATCH /me/notifications': ({ body }) => (api.notifications = { ...api.notifications, ...body }),
  'GET /reservations/:id/questions': () => ({ questions: api.questions }),
  'POST /reservations/:id/questions': ({ body }) => {
    const others = api.questions.filter(({ id }) => id !== body.id);
    api.questions = [...others, { ...body, at: NOW, answer: null, answeredAt: null }];
    return api.questions.at(-1);
  },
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
