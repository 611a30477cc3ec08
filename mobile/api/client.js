/** For files and reports, on one bar of signal. */
export const LONG_TIMEOUT_MS = 120_000;

// A phone sends a form as multipart only when told to.
const MULTIPART = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: LONG_TIMEOUT_MS };

/**
 * The API's verbs. Each resolves to the reply's body.
 * @param {(request: object) => Promise<unknown>} send A connection's, or a signed-in user's.
 */
export function createApi(send) {
  const withBody = (method) => (url, data, options) =>
    send({ method, url, data, ...(data instanceof FormData && MULTIPART), ...options });

  return {
    get: (url, params, options) => send({ method: 'get', url, params, ...options }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
    download: (url, params) =>
      send({ method: 'get', url, params, responseType: 'arraybuffer', timeout: LONG_TIMEOUT_MS }),
  };
}
