import assert from 'node:assert/strict';
import { mapValues } from 'es-toolkit';
import supertest from 'supertest';

async function bodyOf(request) {
  const { ok, status, body, text } = await request;
  assert.ok(ok, `${request.method} ${request.url} answered ${status}: ${text ?? body}`);
  return body;
}

/**
 * Calls the API as one person. Each call gives a supertest request; under `ok` it gives the body,
 * and fails unless the answer is a success.
 * @param {{ accessToken?: string }} [person] Its fields are the client's too.
 */
export function createClient(url, person = {}) {
  const headers = person.accessToken ? { Authorization: `Bearer ${person.accessToken}` } : {};
  const call = (method, path) => supertest(url)[method](`/api${path}`).set(headers);
  const sending = (method) => (path, body) => call(method, path).send(body);

  const calls = {
    get: (path, query = {}) => call('get', path).query(query),
    post: sending('post'),
    put: sending('put'),
    patch: sending('patch'),
    delete: sending('delete'),
    upload: (path, bytes, { filename = 'upload', ...fields } = {}) =>
      call('post', path).field(fields).attach('file', Buffer.from(bytes), filename),
    download: (path, query) => calls.get(path, query).responseType('blob'),
  };
  return {
    ...person,
    ...calls,
    ok: mapValues(
      calls,
      (send) =>
        (...input) =>
          bodyOf(send(...input)),
    ),
    on: (server) => createClient(server.url, person),
  };
}
