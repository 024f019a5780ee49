/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Language } from '../../../src/shared/rules/languages.js' */
import escapeHtml from 'escape-html';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { languageOf, LANGUAGES } from '../../../src/shared/rules/languages.js';
import { i18n } from '../../../src/shared/text/i18n.js';
import { pagePolicy } from './formPolicy.js';

/** @param {string} name */
const formFile = (name) => readFileSync(new URL(`form/${name}`, import.meta.url), 'utf8');
const TYPEFACE = createRequire(import.meta.url).resolve(
  '@fontsource-variable/jost/files/jost-latin-wght-normal.woff2',
);

/**
 * @param {string} template
 * @param {Language} language
 * @param {string[]} scriptUrls
 */
function render(template, language, scriptUrls) {
  const sentences = i18n.getResource(language, 'translation', 'cardPage');
  const texts = { ...sentences, language, sentences: JSON.stringify(sentences) };
  const scripts = scriptUrls.map((url) => `<script defer src="${escapeHtml(url)}"></script>`).join('');
  return template.replace(/{{(\w+)}}/g, (_match, name) =>
    name === 'scripts' ? scripts : escapeHtml(texts[name]),
  );
}

/**
 * The page on which Hosted Fields takes a card, so that its number never reaches this server, and the page on
 * which a bank checks that the card is the rider's.
 * @param {Api} api
 * @param {Context} context
 */
export function cardFormRoutes(api, { settings }) {
  const { scriptUrl, fraudTools } = settings.braintree;
  const config = { public: true };

  /**
   * @param {string} url
   * @param {string} file
   * @param {'hosted-fields' | 'three-d-secure'} component
   */
  function servePage(url, file, component) {
    const scriptUrls = ['client', component, ...(fraudTools ? ['data-collector'] : [])].map(
      (name) => `${scriptUrl}/${name}.min.js`,
    );
    const pages = new Map(
      LANGUAGES.map((language) => [language, render(formFile(file), language, scriptUrls)]),
    );
    const policy = pagePolicy({ scriptUrl, fraudTools, showsBanks: component === 'three-d-secure' });
    api.get(url, { config }, ({ query }, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', policy)
        .send(pages.get(languageOf(String(Object(query).language)))),
    );
  }
  servePage('/card-form', 'index.html', 'hosted-fields');
  servePage('/card-form/verify', 'verify.html', 'three-d-secure');

  /** @type {(name: string, type: string, body?: string | Buffer) => unknown} */
  const serveFile = (name, type, body = formFile(name)) =>
    api.get(`/card-form/${name}`, { config }, (_request, reply) => reply.type(type).send(body));
  for (const name of ['form.js', 'page.js', 'verify.js']) serveFile(name, 'text/javascript; charset=utf-8');
  serveFile('form.css', 'text/css; charset=utf-8');
  serveFile('jost.woff2', 'font/woff2', readFileSync(TYPEFACE));
}
