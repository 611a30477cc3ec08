/** Brings the database up to date. Running it again changes nothing. */
export async function migrate({ db, jobs }, jobList) {
  await db.migrate.latest();
  await jobs.install(jobList);
}
