// What the pages that this server renders have in common. All but the card pages work without a script.
/** @import { Api, FastifyRequest } from 'fastify' */
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import view from '@fastify/view';
import { Eta } from 'eta';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { languageOf } from '../../../src/shared/rules/languages.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { spokenBy } from '../../platform/http/language.js';

const SELF = ["'self'"];
const NONE = ["'none'"];
const POLICY = {
  defaultSrc: NONE,
  styleSrc: SELF,
  fontSrc: SELF,
  formAction: SELF,
  frameAncestors: NONE,
  baseUri: NONE,
};
const WITH_SCRIPT = { ...POLICY, scriptSrc: SELF, connectSrc: SELF };

/**
 * Lets a scope read forms and render templates, which are named from the features' folder and escape every value.
 * @param {Api} scope
 * @param {Record<string, unknown>} [helpers] For every template.
 * @param {{ runsScript?: boolean, headers?: object }} [options] `headers` are helmet's options, in place of the usual ones.
 */
export async function usePages(scope, helpers, { runsScript = false, headers } = {}) {
  await scope.register(formBody, { bodyLimit: 64 * 1024 });
  await scope.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: runsScript ? WITH_SCRIPT : POLICY },
    strictTransportSecurity: false,
    ...headers,
  });
  await scope.register(view, {
    engine: { eta: new Eta() },
    root: fileURLToPath(new URL('..', import.meta.url)),
    production: true,
    defaultContext: helpers,
  });
}

/**
 * A form's fields, or a GET's query, as far as each is one text. The database cannot hold a NUL.
 * @param {FastifyRequest} request
 * @returns {Record<string, string | undefined>}
 */
export const formOf = ({ query, body }) =>
  Object.fromEntries(
    Object.entries({ ...Object(query), ...Object(body) }).flatMap(([name, value]) =>
      typeof value === 'string' ? [[name, value.replaceAll('\0', '')]] : [],
    ),
  );

/**
 * In the language that the visitor chose on the page, or else their browser's.
 * @param {FastifyRequest} request
 */
export function localeOf(request) {
  const { language, phoneLocale } = spokenBy(request);
  return localeFor(languageOf(formOf(request).language, language), phoneLocale);
}

/** @param {Api} api */
export function pageAssetRoutes(api) {
  const assets = {
    'page.css': ['text/css; charset=utf-8', new URL('page.css', import.meta.url)],
    'card.css': ['text/css; charset=utf-8', new URL('card.css', import.meta.url)],
    'desk.css': ['text/css; charset=utf-8', new URL('desk.css', import.meta.url)],
    'shared.css': ['text/css; charset=utf-8', new URL('shared.css', import.meta.url)],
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
