import { once } from 'es-toolkit';
import { SetupError } from '../config.js';

/** Runs an entry point. A fault in the set-up ends it with plain words in place of a stack trace. */
export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Ends the process after `stop`. npm passes Ctrl+C on, so the same signal may well come twice. */
export function stopOnSignal(stop) {
  const end = once(async () => {
    await runProgram(stop);
    process.exit();
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, end);
}
