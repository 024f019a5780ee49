/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { readFileSync } from 'node:fs';
import { i18n } from '../../../src/shared/text/i18n.js';
import { localeOf, usePages } from '../pages/page.js';
import { FOR_BANKS, HEADERS, pagePolicy } from './formPolicy.js';

const OPEN = { config: { public: true } };
const PAGES = [
  { url: '/card-form', template: 'cards/form', component: 'hosted-fields', showsBanks: false },
  { url: '/card-form/verify', template: 'cards/verify', component: 'three-d-secure', showsBanks: true },
];

/**
 * The page on which Hosted Fields takes a card, so that its number never reaches this server, and the page on
 * which a bank checks that the card is the rider's.
 * @param {Api} api
 * @param {Context} context
 */
export function cardFormRoutes(api, { settings }) {
  const { scriptUrl, fraudTools } = settings.braintree;

  for (const name of ['form.js', 'page.js', 'verify.js']) {
    const script = readFileSync(new URL(`browser/${name}`, import.meta.url));
    api.get(`/pages/cards/${name}`, OPEN, (_request, reply) =>
      reply.type('text/javascript; charset=utf-8').send(script),
    );
  }

  api.register(async (/** @type {Api} */ pages) => {
    await usePages(pages, {}, { headers: HEADERS });
    for (const { url, template, component, showsBanks } of PAGES) {
      const libraries = ['client', component, ...(fraudTools ? ['data-collector'] : [])].map(
        (name) => `${scriptUrl}/${name}.min.js`,
      );
      const headers = {
        'content-security-policy': pagePolicy({ scriptUrl, fraudTools, showsBanks }),
        ...(showsBanks && FOR_BANKS),
      };
      pages.get(url, OPEN, (request, reply) => {
        const { language } = localeOf(request);
        const words = i18n.getResource(language, 'translation', 'cardPage');
        return reply.headers(headers).view(template, { language, words, libraries });
      });
    }
  });
}
