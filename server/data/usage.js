const NO_USAGE = { inspections: 0, submissions: 0, courtesySubmissions: 0 };

export async function findUsage(db, companyId, month) {
  const usage = await db('usageCounters').where({ companyId, month }).first(Object.keys(NO_USAGE));
  return usage ?? NO_USAGE;
}
