import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDeviceStandIns } from '../../../test/support/deviceStandIns.js';
import { createMemoryServer } from '../../../test/support/memoryServer.js';
import { App } from '../../App.js';
import { openDevice } from '../../sync/device.js';

const LOCATION_DENIED = { allow: async () => false };

/**
 * Starts the real app on a phone made of stand-ins, against the in-memory server.
 * @param {object} [options] Any others are services to hand in.
 * @param {string} [options.path] The address to open, such as `inspections/new`.
 * @param {object | null} [options.user] Who is signed in: the server's admin, or null for nobody.
 */
export async function openApp({
  server = createMemoryServer(),
  user = server.user,
  path = '',
  ...standIns
} = {}) {
  const services = createDeviceStandIns({
    http: { adapter: server.adapter },
    location: LOCATION_DENIED,
    ...standIns,
  });
  if (user) {
    const device = await openDevice(services);
    await device.session.signIn({ email: user.email, password: server.password });
    await device.close();
  }

  Linking.getInitialURL.mockResolvedValue(`toeboard://${path}`);
  render(<App services={services} />);
  return { server, services };
}

/** Waits for the control with this name, and presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Types into fields, given by their labels. */
export async function fill(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
