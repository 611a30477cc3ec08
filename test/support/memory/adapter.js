import { Buffer } from 'node:buffer';
import { Problem } from '@toeboard/core/problems.js';
import { AxiosError, AxiosHeaders } from 'axios';

function findRoute(routes, call) {
  for (const [pattern, answer] of Object.entries(routes).reverse()) {
    const match = call.match(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (match) return { answer, params: { ...match.groups } };
  }
  throw new Problem('not_found');
}

function readRequest({ method, url, params = {}, data, headers }) {
  const [path, search] = url.split('?');
  const pairs = [...new URLSearchParams(search), ...Object.entries(params)];
  return {
    method: method.toUpperCase(),
    path,
    query: Object.fromEntries(pairs.filter(([, value]) => value !== null && value !== undefined)),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

async function reply(routes, request) {
  try {
    const { answer, params } = findRoute(routes, `${request.method} ${request.path}`);
    const body = typeof answer === 'function' ? await answer({ ...request, params }) : answer;
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (error instanceof Problem) return { status: error.status, body: { error } };
    throw error;
  }
}

/**
 * An axios adapter that answers from `server.routes`, with no network.
 * @param {{ routes: object, requests: object[], isReachable: boolean }} server
 */
export const createAdapter = (server) => async (config) => {
  if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const request = readRequest(config);
  server.requests.push(request);
  const { status, body } = await reply(server.routes, request);
  const isFile = ArrayBuffer.isView(body);
  const text = isFile ? '' : (JSON.stringify(body) ?? '');
  const asAsked = config.responseType === 'arraybuffer' ? Buffer.from(text) : text;
  const response = {
    status,
    data: isFile ? body : asAsked,
    headers: new AxiosHeaders({
      'content-type': isFile ? 'application/octet-stream' : 'application/json',
    }),
    config,
  };
  if (config.validateStatus?.(status) ?? true) return response;
  throw new AxiosError(`Answered ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
};
