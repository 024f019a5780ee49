import { Agent, util } from 'undici';

/** @typedef {ReturnType<typeof createHttpClient>} HttpClient */

// Shorter than the app's own wait, so that riders hear which service is slow and are not taken for offline.
const TIMEOUT_MS = 8000;
const utf8 = new TextDecoder();

export function createHttpClient() {
  const agent = new Agent({
    connectTimeout: TIMEOUT_MS,
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });

  /**
   * Every reply is read whole, so this goes without the stream that `agent.request` would build around it.
   * @param {import('undici').Dispatcher.DispatchOptions} request
   * @returns {Promise<{ status: number, headers: Record<string, string | string[]>, text: string }>}
   */
  const exchange = (request) =>
    new Promise((resolve, reject) => {
      let status = 0;
      /** @type {Record<string, string | string[]>} */
      let headers = {};
      /** @type {Buffer[]} */
      const chunks = [];
      agent.dispatch(request, {
        onConnect() {},
        onHeaders(statusCode, rawHeaders) {
          status = statusCode;
          headers = util.parseHeaders(rawHeaders);
          return true;
        },
        onData(chunk) {
          chunks.push(chunk);
          return true;
        },
        onComplete: () => resolve({ status, headers, text: utf8.decode(Buffer.concat(chunks)) }),
        onError: reject,
      });
    });

  /**
   * Rejects unless the status is 2xx, with that status as `code`, and the `reply`.
   * @param {'GET' | 'POST' | 'PUT' | 'DELETE'} method
   * @param {URL} url
   * @param {{ headers?: Record<string, string>, body?: string }} [request] The body is JSON.
   */
  async function call(method, url, request = {}) {
    const reply = await exchange({
      origin: url.origin,
      path: url.pathname + url.search,
      method,
      headers: { ...(request.body && { 'content-type': 'application/json' }), ...request.headers },
      body: request.body,
    });
    if (reply.status >= 300)
      throw Object.assign(new Error(`HTTP ${reply.status}`), { code: reply.status, reply });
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
