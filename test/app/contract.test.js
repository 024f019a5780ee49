import { http } from '../../src/redux/http.js';
import { contractFaults } from './support/contract.js';
import { aRide, RIDER } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { refusal, reply } from './support/replies.js';

const headers = { Authorization: 'Bearer token' };

test.each([
  ['a missing field', 'GET /me', { ...RIDER, email: undefined }, /required property 'email'/],
  ['a field of its own', 'GET /me', { ...RIDER, nickname: 'Nell' }, /nickname/],
  [
    'a wrong type deep inside',
    'GET /reservations/:id',
    aRide({ charge: { due: '0' } }),
    /charge\/due must be integer/,
  ],
  ['a status that the route lacks', 'GET /me', reply(204), /never answers 204/],
  ['an unknown refusal', 'GET /me', refusal(422, 'NO_SUCH_CODE'), /code must be equal to one of/],
])('a fake that replies with %s fails its test', async (_name, route, answer, fault) => {
  startFakeApi({ routes: { [route]: () => answer } });
  await http.get(route.split(' ')[1], { headers });
  expect(contractFaults.splice(0)).toEqual([expect.stringMatching(fault)]);
});

test.each([
  [
    'an unknown field',
    { method: 'POST', url: '/auth/code', data: { email: RIDER.email, remember: true } },
    /remember/,
  ],
  ['a wrong query', { url: '/reservations', params: { scope: 'all' }, headers }, /scope must be equal/],
  ['no token', { url: '/me' }, /needs a token/],
])('a call with %s fails its test', async (_name, request, fault) => {
  startFakeApi();
  await http.request(request);
  expect(contractFaults.splice(0)).toEqual([expect.stringMatching(fault)]);
});
