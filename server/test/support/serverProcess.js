import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { until } from './until.js';

export const SERVER_ENTRY = path.join(import.meta.dirname, '../../index.js');

/**
 * What `npm start` runs, as a process of its own on a free port.
 * @param {Record<string, string>} settings Those of a test server, to share its database.
 */
export async function startServerProcess(settings) {
  const env = { ...process.env, ...settings, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, [SERVER_ENTRY], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  const log = [];
  createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));

  const address = () => log.find((entry) => entry.port);
  await until(() => address() || child.exitCode !== null);
  if (!address()) throw new Error('The server did not start');

  return {
    url: `http://127.0.0.1:${address().port}`,
    pid: child.pid,
    log,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await ended;
      return code;
    },
  };
}
