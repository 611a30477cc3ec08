import { email } from '@toeboard/core/fields.js';
import { z } from 'zod';
import { readDatabaseUrl, SetupError } from '../config.js';
import { connectDatabase } from '../data/database.js';
import { findUserByEmail } from '../data/users.js';
import { setPlan } from '../logic/plans.js';
import { systemClock } from '../services/clock.js';
import { createLog } from '../services/log.js';
import { checkDatabase } from './checks.js';
import { runProgram } from './program.js';

const argumentsSchema = z.tuple([email(), z.enum(['full', 'free'])]);

await runProgram(async () => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) throw new SetupError('Usage: npm run plan -- EMAIL full|free');
  const [address, plan] = data;

  const db = connectDatabase(readDatabaseUrl(process.env), { log: createLog('error') });
  await checkDatabase(db);
  const user = await findUserByEmail(db, address);
  if (!user) throw new SetupError(`No user has the address ${address}.`);

  const company = await setPlan({ db, clock: systemClock }, user.companyId, plan);
  await db.destroy();
  console.log(`${company.name} is on the ${plan} plan.`);
});
