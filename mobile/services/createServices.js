import { randomUUID } from 'expo-crypto';
import { API_URL } from '../config.js';
import { appState } from './appState.js';
import { background } from './background';
import { createBilling } from './billing.js';
import { files } from './files';
import { location } from './location.js';
import { network } from './network';
import { printing } from './printing';
import { sha256 } from './sha256.js';
import { sqlite } from './sqlite';
import { tokenStore } from './tokenStore';

/** @typedef {ReturnType<typeof createServices>} Services */

/** The real device, as the app is handed it. */
export const createServices = () => ({
  http: { baseURL: API_URL },
  sqlite,
  files,
  tokenStore,
  network,
  location,
  printing,
  appState,
  background,
  createBilling,
  sha256,
  newId: randomUUID,
  now: () => Date.now(),
  log: console.error,
});
