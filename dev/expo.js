import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { LOOPBACK } from '@toeboard/dev-server/network.js';
import { SetupError } from '@toeboard/server/config.js';
import { retry } from 'es-toolkit';

const PROJECT = path.join(import.meta.dirname, 'mobile');
const CLI = createRequire(path.join(PROJECT, 'index.js')).resolve('expo/bin/cli');

/** Asks until Expo answers. If Expo ends first, so does this process. */
const askExpo = (url, options) =>
  retry(
    async () => {
      const response = await fetch(url, options);
      return { ok: response.ok, text: await response.text() };
    },
    { delay: 250 },
  );

/** Metro bundles on demand. Asking now means that the app opens at once later. */
async function bundleWebApp(url) {
  const page = await askExpo(url, { headers: { Accept: 'text/html' } });
  const [, script] = page.text.match(/src="([^"]+\.bundle[^"]*)"/);
  const bundle = await askExpo(new URL(script, url));
  if (!bundle.ok) throw new SetupError('The app could not be bundled. Expo says why above.');
}

/**
 * Runs Expo on the app's dev entry point: on loopback, unless it is to serve phones.
 * @returns {{ ready: Promise<void>, failure: Promise<never>, stop: () => Promise<void> }}
 */
export function startExpo({ port, serverUrlForPhones }) {
  const reach = serverUrlForPhones ? '--lan' : '--localhost';
  const expo = spawn(process.execPath, [CLI, 'start', reach, '--port', port], {
    cwd: PROJECT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrlForPhones,
    },
  });
  process.once('exit', () => expo.kill());
  const ended = once(expo, 'exit');
  const failure = new Promise((_, reject) => {
    expo.once('exit', (code) => {
      if (code !== 0 && !expo.killed) reject(new SetupError('Expo stopped unexpectedly.'));
    });
  });

  // Expo's greeting names its own address, where there is no API, so its output is shown only later.
  expo.stdout.resume();
  const bundled = bundleWebApp(`http://${LOOPBACK}:${port}`).then(() =>
    expo.stdout.pipe(process.stdout),
  );

  async function stop() {
    expo.kill();
    await ended;
  }
  return { ready: Promise.race([bundled, failure]), failure, stop };
}
