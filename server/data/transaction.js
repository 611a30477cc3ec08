/**
 * Like `db.transaction(work)`, but Knex gets no reference to `work` or its result. A Knex
 * transaction object is freed only by a major garbage collection, and would keep a whole push
 * in memory until then.
 */
export async function runInTransaction(db, work) {
  const trx = await db.transaction();
  let result;
  try {
    result = await work(trx);
  } catch (error) {
    await trx.rollback(error);
    throw error;
  }
  await trx.commit();
  // `commit` always resolves. A failed COMMIT rejects `executionPromise`.
  await trx.executionPromise;
  return result;
}
