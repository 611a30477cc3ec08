import { readDatabaseUrl } from '../config.js';
import { connectDatabase } from '../data/database.js';
import { JOBS } from '../jobs/jobs.js';
import { migrate } from '../logic/migrate.js';
import { systemClock } from '../services/clock.js';
import { createJobQueue } from '../services/jobQueue.js';
import { createLog } from '../services/log.js';
import { checkDatabase } from './checks.js';
import { runProgram } from './program.js';

await runProgram(async () => {
  const url = readDatabaseUrl(process.env);
  const log = createLog('error');
  const db = connectDatabase(url, { log });
  await checkDatabase(db);
  await migrate({ db, log, clock: systemClock, jobs: createJobQueue(url, log) }, JOBS);
  await db.destroy();
  console.log('The database and the built-in checklists are up to date.');
});
