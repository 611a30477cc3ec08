import { createServer } from 'node:http';
import { createApp } from '@toeboard/server/app.js';
import { checkMediaDir, listen } from '@toeboard/server/commands/checks.js';
import { readConfig } from '@toeboard/server/config.js';
import { createApi } from '@toeboard/server/controllers/api.js';
import { answerErrors } from '@toeboard/server/controllers/errors.js';
import { JOBS } from '@toeboard/server/jobs/jobs.js';
import { migrate } from '@toeboard/server/logic/migrate.js';
import { serve } from '@toeboard/server/serve.js';
import { createServices } from '@toeboard/server/services/createServices.js';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { ensureDatabase } from './databases.js';
import { seedDemo } from './demo/seed.js';
import { Inbox } from './inbox.js';
import { createMovableClock } from './movableClock.js';
import { clockPage } from './pages/clock.js';
import { inboxPage } from './pages/inbox.js';
import { DEV_ROUTES } from './routes.js';
import { devSettings } from './settings.js';

/** The app comes from Expo through this server, so that it shares the API's origin and cookie. */
function passToExpo(httpServer, expoUrl) {
  const proxy = createProxyMiddleware({ target: expoUrl });
  httpServer.on('upgrade', proxy.upgrade);
  return (req, res, next) => {
    // Fast Refresh evaluates code, which the policy forbids.
    res.removeHeader('Content-Security-Policy');
    return proxy(req, res, next);
  };
}

/** The real server, handed a local inbox and a movable clock, with the demo company in place. */
export async function startDevServer({ expoUrl, ...address }) {
  const httpServer = createServer();
  await listen(httpServer, address);
  const { port } = httpServer.address();
  const url = `http://localhost:${port}`;

  const inbox = await new Inbox().start();
  const clock = createMovableClock();
  const config = readConfig(devSettings({ url, smtpUrl: inbox.url }));
  const services = createServices(config, { clock });
  await ensureDatabase(config.databaseUrl);
  await checkMediaDir(config.mediaDir);
  await migrate(services, JOBS);
  await seedDemo(services);

  const app = express()
    .use('/dev/inbox', inboxPage(inbox))
    .use('/dev/clock', clockPage(clock))
    .use('/api/dev', createApi(services, DEV_ROUTES), answerErrors(services.log))
    .use(createApp(services, { webApp: passToExpo(httpServer, expoUrl) }));
  const stopServing = await serve(httpServer, services, { app, jobs: JOBS });

  async function stop() {
    await stopServing();
    await inbox.stop();
  }
  return { url, port, stop };
}
