// Stands in for braintree-web's data-collector.min.js. It collects nothing.

Object.assign(window, {
  braintree: {
    ...Reflect.get(window, 'braintree'),
    dataCollector: {
      create: async () => ({
        deviceData: JSON.stringify({ correlation_id: `sandbox${Math.random().toString(16).slice(2)}` }),
      }),
    },
  },
});
