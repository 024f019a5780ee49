// Stands in for braintree-web's client.min.js.

Object.assign(window, {
  braintree: {
    ...Reflect.get(window, 'braintree'),
    client: {
      /** @param {{ authorization: string }} options */
      create: async ({ authorization }) => JSON.parse(atob(authorization)),
    },
  },
});
