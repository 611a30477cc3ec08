import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '@toeboard/server/config.js';

export const LOOPBACK = '127.0.0.1';

/** The usual port or, if something else has it, the next that is free. */
export async function freePort(port) {
  const probe = createServer().listen(port, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort(port + 1);
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}

/** Where a phone on the same network finds this computer. */
export function networkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new SetupError('To serve a phone, join the network that the phone is on.');
  return found.address;
}
