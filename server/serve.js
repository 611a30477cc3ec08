import { once } from 'node:events';
import { closeServices } from './services/createServices.js';

const GRACE_MS = 20_000;
// Longer than the minute for which proxies keep a connection, so they never reuse a closed one.
const KEEP_ALIVE_MS = 65_000;

async function drain(httpServer) {
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), GRACE_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Answers the requests that reach `httpServer`, and works the jobs.
 * @returns {Promise<() => Promise<void>>} Stops, once running requests and jobs have ended.
 */
export async function serve(httpServer, services, { app, jobs }) {
  httpServer.keepAliveTimeout = KEEP_ALIVE_MS;
  httpServer.on('request', app);
  await services.jobs.work(jobs, services);

  return async function stop() {
    await drain(httpServer);
    await closeServices(services);
  };
}
