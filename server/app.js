import compression from 'compression';
import express from 'express';
import { createApi } from './controllers/api.js';
import { answerErrors, notFound } from './controllers/errors.js';
import { createFixPages } from './controllers/fixPages.js';
import { logRequests } from './controllers/requestLog.js';
import { ROUTES } from './controllers/routes.js';
import { securityHeaders } from './controllers/securityHeaders.js';
import { serveWebApp } from './controllers/webApp.js';

export function createApp(services, { webApp = serveWebApp() } = {}) {
  const app = express();
  app.set('trust proxy', services.config.trustProxy);
  // API replies are never cached, so hashing each one would be wasted. Static files keep their tags.
  app.disable('etag');

  app.use(logRequests(services.log), securityHeaders(), compression({ threshold: '32kb' }));
  app.use('/api', createApi(services, ROUTES));
  app.use(createFixPages(services));
  app.use(webApp);
  app.use(notFound, answerErrors(services.log));
  return app;
}
