/**
 * Joins one language's parts. Several parts name problems, and actions: what a screen says while one is under way.
 * @template {Record<'common' | 'account' | 'rides' | 'server', { problems: object }>
 *   & Record<'account' | 'rides' | 'sharing', { actions: object }>
 *   & Record<'airports' | 'paperwork' | 'cardPage' | 'countries', object>} Parts
 * @param {Parts} parts
 * @returns {Parts['common'] & Parts['account'] & Parts['rides'] & Parts['airports'] & Parts['paperwork'] & Parts['sharing'] & Parts['cardPage'] & Parts['server'] & Pick<Parts, 'countries'>}
 */
export const sentencesOf = ({
  common,
  account,
  rides,
  airports,
  paperwork,
  sharing,
  cardPage,
  server,
  countries,
}) => ({
  ...common,
  ...account,
  ...rides,
  ...airports,
  ...paperwork,
  ...sharing,
  ...cardPage,
  ...server,
  problems: { ...server.problems, ...common.problems, ...account.problems, ...rides.problems },
  actions: { ...account.actions, ...rides.actions, ...sharing.actions },
  countries,
});
