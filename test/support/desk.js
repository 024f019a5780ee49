import assert from 'node:assert/strict';
import { fromNewNetwork } from './clients.js';

export const STAFF = ['desk@example.com', 'colleague@example.com'];

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };
const unescaped = (text) => text.replace(/&(amp|lt|gt|quot|#39);/g, (entity) => ENTITIES[entity]);

/** A browser without scripts, at the desk. A page is `{status, url, html, text, fields}`. `clients` is a stack or `clientsFor`'s. */
export function deskBrowser({ apiUrl }) {
  const cookies = new Map();
  const network = fromNewNetwork();

  async function open(path, form) {
    const response = await fetch(apiUrl + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      redirect: 'manual',
      headers: { ...network, cookie: [...cookies].map((pair) => pair.join('=')).join('; ') },
    });
    for (const cookie of response.headers.getSetCookie()) cookies.set(...cookie.split(';')[0].split('='));
    const html = await response.text();
    if (response.status === 303) return open(response.headers.get('location'));
    const main = /<main[^]*<\/main>/.exec(html)?.[0] ?? '';
    const inputs = [...main.matchAll(/<input[^>]* name="([^"]*)"[^>]* value="([^"]*)"/g)];
    return {
      status: response.status,
      headers: response.headers,
      url: path,
      html,
      text: unescaped(main.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ')),
      fields: Object.fromEntries(inputs.map(([, name, value]) => [name, unescaped(value)])),
    };
  }

  /** Sends a page's form, with what was typed into it. */
  const submit = (page, typed) => open(page.url.split('?')[0], { ...page.fields, ...typed });

  /** From a ride's page to the confirmation of an act, or to its refusal; null if the act is not offered. */
  async function review({ id }, act, typed) {
    const link = new RegExp(`href="(/desk/rides/${id}/${act}\\?[^"]*)"`).exec(
      (await open(`/desk/rides/${id}`)).html,
    );
    return link && submit(await open(link[1]), { reason: 'A test', ...typed });
  }

  /** The whole of an act, which must work. Gives the ride's page. */
  async function act(ride, name, typed) {
    const confirmation = await review(ride, name, typed);
    assert.equal(confirmation?.status, 200, `${name}: ${confirmation?.text ?? 'not offered'}`);
    const page = await submit(confirmation);
    assert.match(page.text, /Done: /);
    return page;
  }

  return { cookies, open, submit, review, act };
}

/** The server's DESK_STAFF must hold the address. */
export async function signInAtDesk(clients, email = STAFF[0]) {
  const desk = deskBrowser(clients);
  const asked = await desk.submit(await desk.open('/desk'), { email });
  const page = await desk.submit(asked, { code: await clients.lastCode(email) });
  assert.equal(page.url, '/desk', page.text);
  return desk;
}
