import { isProblemCode, Problem } from '@toeboard/core/problems.js';
import axios from 'axios';
import { attempt } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { OutOfReach, problemFrom } from './errors.js';

const TIMEOUT_MS = 20_000;
const HEALTH_TIMEOUT_MS = 5000;

const hasFields = (body) => typeof body === 'object' && Object.keys(body ?? {}).length > 0;

function problemIn({ status, data }, { responseType }) {
  const [, body] = attempt(() =>
    responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  if (isProblemCode(body?.error?.code)) return problemFrom(body.error);
  // A proxy in front of the API may have a lower limit of its own.
  return status === 413 ? new Problem('too_large') : new OutOfReach();
}

/** @returns {{ body?: unknown, error?: Error }} */
function readReply(response, request) {
  const { status, data, headers } = response;
  if (status >= 300) return { error: problemIn(response, request) };
  if (request.responseType === 'arraybuffer') {
    const isFile = !/html|json/.test(headers['content-type']);
    return isFile ? { body: new Uint8Array(data) } : { error: new OutOfReach() };
  }
  const isBareReceipt = status !== 200 && request.method !== 'get';
  const isOurs = request.reply?.safeParse(data).success ?? (hasFields(data) || isBareReceipt);
  return isOurs ? { body: data } : { error: new OutOfReach() };
}

/**
 * The line to the API. It is online while our API gives the replies, whatever they say.
 * @param {import('axios').CreateAxiosDefaults} http
 */
export function createConnection(http) {
  const client = axios.create({ timeout: TIMEOUT_MS, validateStatus: null, ...http });
  const online = createStore(() => true);

  async function exchange(request) {
    const { reply: _shape, ...config } = request;
    const outcome = await client.request(config).then(
      (response) => readReply(response, request),
      (cause) => ({ error: new OutOfReach(cause) }),
    );
    online.setState(!(outcome.error instanceof OutOfReach));
    return outcome;
  }

  return {
    online,

    /**
     * @param {import('axios').AxiosRequestConfig & { reply?: import('zod').ZodType }} request
     * @throws {Problem | OutOfReach}
     */
    async send(request) {
      const { body, error } = await exchange(request);
      if (error) throw error;
      return body;
    },

    /** Asks whether the API answers right now. */
    async check() {
      await exchange({ method: 'get', url: '/health', timeout: HEALTH_TIMEOUT_MS });
      return online.getState();
    },
  };
}
