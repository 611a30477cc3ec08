import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import axios from 'axios';
import { createBilling } from '../../mobile/services/billing.js';
import { createMemorySqlite } from './memorySqlite.js';

function createSignal() {
  const listeners = new Set();
  return {
    fire: () => listeners.forEach((listener) => listener()),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createMemoryFiles() {
  const stored = new Map();
  return {
    stored,
    has: async (name) => stored.has(name),
    write: async (name, bytes) => void stored.set(name, bytes),
    remove: async (name) => void stored.delete(name),
    formPartOf: async (name) => new Blob([stored.get(name)], { type: 'image/jpeg' }),
    uriOf: async (name) =>
      `data:image/jpeg;base64,${Buffer.from(stored.get(name)).toString('base64')}`,
  };
}

function createMemoryTokenStore() {
  let token;
  return {
    usesCookie: false,
    read: async () => token,
    write: async (value) => void (token = value),
    clear: async () => void (token = undefined),
  };
}

/**
 * A phone's services, in memory. Hand the same ones in again to restart the app on that phone.
 * @param {{ http: import('axios').CreateAxiosDefaults }} services With any others to use instead.
 */
export function createDeviceStandIns({ http, ...others }) {
  const adapter = axios.getAdapter(http.adapter ?? 'http');
  const networkChange = createSignal();
  const foreground = createSignal();
  let isConnected = true;

  return {
    http: {
      ...http,
      adapter: (request) =>
        isConnected ? adapter(request) : Promise.reject(new Error('Network Error')),
    },
    network: {
      onChange: networkChange.listen,
      setConnected(value) {
        isConnected = value;
        networkChange.fire();
      },
    },
    appState: { onForeground: foreground.listen, comeToForeground: foreground.fire },
    background: { protectWork: async () => {} },
    createBilling,
    sqlite: createMemorySqlite(),
    files: createMemoryFiles(),
    tokenStore: createMemoryTokenStore(),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    newId: randomUUID,
    now: () => Date.now(),
    log: console.error,
    ...others,
  };
}
