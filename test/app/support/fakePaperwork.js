import { csvFile } from './replies.js';

export const paperworkRoutes = (api) => ({
  'PATCH /reservations/:id/receipt': ({ id, body: { billingDetails, ...changes } }) => {
    const { charge } = api.rides.find((ride) => ride.id === id);
    const customer = { ...charge.customer, ...(billingDetails !== undefined && { billingDetails }) };
    return api.change(id, { charge: { ...charge, ...changes, customer } });
  },
  'GET /me/statements': () => ({ months: api.statements.map(({ month }) => month) }),
  'GET /me/statements/:month': ({ id }) => api.statements.find(({ month }) => month === id),
  'GET /me/statements/:month/csv': ({ id }) => csvFile(`\ufeffDate,Pickup\r\n${id}-02,東京駅\r\n`),
});
