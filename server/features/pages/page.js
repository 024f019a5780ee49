// What the pages that this server renders have in common. None of them runs a script.
/** @import { Api, FastifyReply } from 'fastify' */
/** @import { Markup } from '../../platform/http/html.js' */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { html } from '../../platform/http/html.js';

const POLICY =
  "default-src 'none'; style-src 'self'; font-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'";

/**
 * @param {FastifyReply} reply
 * @param {{ language: string, title: string, body: Markup }} page
 */
export const sendPage = (reply, { language, title, body }) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(
      html`<!doctype html>
        <html lang="${language}">
          <head>
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <meta name="color-scheme" content="dark" />
            <title>${title}</title>
            <link rel="stylesheet" href="/pages/page.css" />
          </head>
          <body>
            ${body}
          </body>
        </html>`.source,
    );

/** @param {Record<string, string | number>} values */
export const hidden = (values) =>
  Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

/** @param {Api} api */
export function pageAssetRoutes(api) {
  const assets = {
    'page.css': ['text/css; charset=utf-8', new URL('page.css', import.meta.url)],
    'jost.woff2': [
      'font/woff2',
      createRequire(import.meta.url).resolve('@fontsource-variable/jost/files/jost-latin-wght-normal.woff2'),
    ],
  };
  for (const [name, [type, path]] of Object.entries(assets)) {
    const content = readFileSync(path);
    api.get(`/pages/${name}`, { config: { public: true } }, (_request, reply) =>
      reply.type(String(type)).header('cache-control', 'max-age=3600').send(content),
    );
  }
}
