/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
import { readFileSync } from 'node:fs';

const BRAINTREE_HOSTS = 'https://*.braintreegateway.com https://*.braintree-api.com';

/** @param {string} name */
const formFile = (name) => readFileSync(new URL(`form/${name}`, import.meta.url), 'utf8');

/**
 * The page on which Hosted Fields takes a card, so that its number never reaches this server.
 * @param {FastifyInstance} api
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
    `img-src data: ${gateway}`,
    `connect-src ${gateway}`,
    `frame-src ${gateway}`,
    "frame-ancestors 'self'",
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');

  for (const [url, type, body] of [
    ['/card-form', 'text/html', formFile('index.html').replaceAll('{{scriptUrl}}', encodeURI(scriptUrl))],
    ['/card-form/form.js', 'text/javascript', formFile('form.js')],
    ['/card-form/form.css', 'text/css', formFile('form.css')],
  ]) {
    api.get(url, { config: { public: true } }, (_request, reply) =>
      reply.type(`${type}; charset=utf-8`).header('content-security-policy', policy).send(body),
    );
  }
}
