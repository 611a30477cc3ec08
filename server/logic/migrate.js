import { loadBuiltInChecklists } from './builtInChecklists.js';

/** Brings the database up to date. Running it again changes nothing. */
export async function migrate(services, jobs) {
  await services.db.migrate.latest();
  await services.jobs.install(jobs);
  await loadBuiltInChecklists(services);
}
