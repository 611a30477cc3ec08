import { createServer } from 'node:http';
import { createApp } from './app.js';
import { checkMediaDir, checkMigrated, listen } from './commands/checks.js';
import { runProgram, stopOnSignal } from './commands/program.js';
import { readConfig } from './config.js';
import { JOBS } from './jobs/jobs.js';
import { serve } from './serve.js';
import { createServices } from './services/createServices.js';

await runProgram(async () => {
  const config = readConfig(process.env);
  const services = createServices(config);
  const { db, log } = services;
  await checkMigrated(db);
  await checkMediaDir(config.mediaDir);

  // pg-boss's timetable leaves one unhandled if the database goes away at the wrong moment.
  process.on('unhandledRejection', (err) => log.error({ err }, 'A promise was left rejected'));

  const httpServer = createServer();
  const stop = await serve(httpServer, services, { app: createApp(services), jobs: JOBS });
  await listen(httpServer, config);
  stopOnSignal(async () => {
    log.info('Toeboard is finishing its requests and jobs');
    await stop();
  });
  log.info(httpServer.address(), 'Toeboard is listening');
  services.printer.warmUp().catch((err) => log.error({ err }, 'Chromium did not start'));
});
