import { parseArgs } from 'node:util';
import { DEMO_LOGINS, DEMO_PASSWORD } from '@toeboard/dev-server/demo/logins.js';
import { startDevServer } from '@toeboard/dev-server/index.js';
import { freePort, LOOPBACK, networkAddress } from '@toeboard/dev-server/network.js';
import { runProgram, stopOnSignal } from '@toeboard/server/commands/program.js';
import { startExpo } from './expo.js';

// Not the port of `npm start`, whose service worker would go on answering for this app.
const APP_PORT = 4000;
const EXPO_PORT = 8081;

function printAddresses({ appUrl, phoneUrl }) {
  const row = (label, value) => console.log(`  ${label.padEnd(11)}${value}`);
  console.log('\nToeboard is ready. Ctrl+C stops it.\n');
  row('App', appUrl);
  row('Inbox', `${appUrl}/dev/inbox`);
  row('Clock', `${appUrl}/dev/clock`);
  row('API', `${appUrl}/api`);
  row('Phone', phoneUrl ?? 'npm run dev -- --phone');
  console.log('\nSign up, or sign in to a demo company:\n');
  for (const { label, email } of DEMO_LOGINS) row(label, email);
  row('Password', `${DEMO_PASSWORD}\n`);
}

await runProgram(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const phoneHost = values.phone && networkAddress();
  const expoPort = await freePort(EXPO_PORT);

  console.log('Preparing the database…');
  const server = await startDevServer({
    host: phoneHost ? '0.0.0.0' : LOOPBACK,
    port: process.env.PORT ?? (await freePort(APP_PORT)),
    expoUrl: `http://${LOOPBACK}:${expoPort}`,
  });

  console.log('Bundling the app. The first time takes about a minute…');
  const expo = startExpo({
    port: expoPort,
    serverUrlForPhones: phoneHost && `http://${phoneHost}:${server.port}`,
  });
  stopOnSignal(() => Promise.all([expo.stop(), server.stop()]));
  await expo.ready;
  printAddresses({ appUrl: server.url, phoneUrl: phoneHost && `exp://${phoneHost}:${expoPort}` });
  await expo.failure;
});
