import { Agent } from 'undici';

/** @typedef {ReturnType<typeof createHttpClient>} HttpClient */

// Shorter than the app's own wait, so that riders hear which service is slow and are not taken for offline.
const TIMEOUT_MS = 8000;

export function createHttpClient() {
  const agent = new Agent({
    connectTimeout: TIMEOUT_MS,
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });
  return {
    /**
     * Resolves to the reply's text. Rejects unless the status is 2xx, with that status as `code`, and the `reply`.
     * @param {URL} url
     * @param {{ headers: Record<string, string>, body: string }} [post] Without it, a GET.
     */
    async send(url, post) {
      const { statusCode, headers, body } = await agent.request({
        origin: url.origin,
        path: url.pathname + url.search,
        method: post ? 'POST' : 'GET',
        headers: post && { 'content-type': 'application/json', ...post.headers },
        body: post?.body,
      });
      const text = await body.text();
      if (statusCode >= 300)
        throw Object.assign(new Error(`HTTP ${statusCode}`), { code: statusCode, reply: { headers, text } });
      return text;
    },
    close: () => agent.destroy(),
  };
}
