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

  /**
   * Rejects unless the status is 2xx, with that status as `code`, and the `reply`.
   * @param {'GET' | 'POST' | 'PUT' | 'DELETE'} method
   * @param {URL} url
   * @param {{ headers?: Record<string, string>, body?: string }} [request] The body is JSON.
   */
  async function call(method, url, request = {}) {
    const { statusCode, headers, body } = await agent.request({
      origin: url.origin,
      path: url.pathname + url.search,
      method,
      headers: { ...(request.body && { 'content-type': 'application/json' }), ...request.headers },
      body: request.body,
    });
    const reply = { headers, text: await body.text() };
    if (statusCode >= 300) throw Object.assign(new Error(`HTTP ${statusCode}`), { code: statusCode, reply });
    return reply;
  }

  return {
    call,

    /**
     * Resolves to the reply's text.
     * @param {URL} url
     * @param {{ headers: Record<string, string>, body: string }} [post] Without it, a GET.
     */
    send: async (url, post) => (await call(post ? 'POST' : 'GET', url, post)).text,
    close: () => agent.destroy(),
  };
}
