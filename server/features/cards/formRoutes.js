/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const BRAINTREE_HOSTS = 'https://*.braintreegateway.com https://*.braintree-api.com';

/** @param {string} name */
const formFile = (name) => readFileSync(new URL(`form/${name}`, import.meta.url), 'utf8');
const TYPEFACE = createRequire(import.meta.url).resolve(
  '@fontsource-variable/jost/files/jost-latin-wght-normal.woff2',
);

/**
 * The page on which Hosted Fields takes a card, so that its number never reaches this server.
 * @param {Api} api
 * @param {Context} context
 */
export function cardFormRoutes(api, { settings }) {
  const { scriptUrl } = settings.braintree;
  const gateway = `${new URL(scriptUrl).origin} ${BRAINTREE_HOSTS}`;
  const policy = [
    "default-src 'none'",
    `script-src 'self' ${gateway}`,
    // Hosted Fields styles its frames inline.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self'",
    `img-src data: ${gateway}`,
    `connect-src ${gateway}`,
    `frame-src ${gateway}`,
    "frame-ancestors 'self'",
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');

  /**
   * @param {string} url
   * @param {string} type
   * @param {string | Buffer} body
   */
  const serve = (url, type, body) =>
    api.get(url, { config: { public: true } }, (_request, reply) =>
      reply.type(type).header('content-security-policy', policy).send(body),
    );
  const page = formFile('index.html').replaceAll('{{scriptUrl}}', encodeURI(scriptUrl));
  serve('/card-form', 'text/html; charset=utf-8', page);
  serve('/card-form/form.js', 'text/javascript; charset=utf-8', formFile('form.js'));
  serve('/card-form/form.css', 'text/css; charset=utf-8', formFile('form.css'));
  serve('/card-form/jost.woff2', 'font/woff2', readFileSync(TYPEFACE));
}
