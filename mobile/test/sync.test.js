import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Problem } from '@toeboard/core/problems.js';
import {
  anAction,
  anInspection,
  anObservation,
  aPhoto,
  aSignature,
  deleted,
  edited,
} from '@toeboard/core/test/support/records.js';
import { Path } from 'react-native-svg';
import { createDeviceStandIns } from '../../test/support/deviceStandIns.js';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { openDevice } from '../sync/device.js';
import { expectText, openApp, press } from './support/openApp.js';

function aStartedInspection() {
  const server = createMemoryServer();
  const [checklist] = server.checklists;
  const inspection = anInspection({ groupId: server.group.id, checklistId: checklist.id });
  server.seed([inspection]);
  return { server, inspection, finding: anObservation(inspection) };
}

/** Does `work` on a phone, closes the app, and gives what that phone has stored. */
async function afterEarlierWork(server, work) {
  const services = createDeviceStandIns({ http: { adapter: server.adapter } });
  const { session, close } = await openDevice(services);
  await session.signIn({ email: server.user.email, password: server.password });
  const { workspace } = session.state.getState();
  await workspace.sync.now();
  await work(workspace);
  await close();
  return { sqlite: services.sqlite, files: services.files };
}

test('an answer that cannot be written is taken off the screen, with a plain message', async () => {
  const { server, inspection } = aStartedInspection();
  const { services } = await openApp({ server, path: `inspections/${inspection.id}` });
  const [compliant] = await screen.findAllByRole('radio', { name: 'Compliant' });

  services.sqlite.failWrites((_, params) => params?.$rows?.includes('itemResponse'));
  fireEvent.press(compliant);
  await expectText(/^Not saved\. This device may be out of storage/);
  await waitFor(() => expect(screen.queryByRole('radio', { checked: true })).toBeNull());

  services.sqlite.failWrites(null);
  await act(async () => services.network.setConnected(false));
  fireEvent.press(compliant);
  await expectText('Offline. 1 change saved on this device.');
  expect(compliant).toBeChecked();
});

test('refused work can be read on the Sync screen, and is discarded only when asked', async () => {
  const { server, inspection, finding } = aStartedInspection();
  const stored = await afterEarlierWork(server, ({ records }) => records.save([finding]));
  server.seed([deleted(inspection)]);
  await openApp({ server, ...stored });

  await press('Sync: 1 change not backed up');
  expect(await screen.findAllByText(/belongs to has been deleted/)).not.toHaveLength(0);
  await press('Review');
  await expectText(finding.notes);
  await press('Discard 1 change');
  await press('Discard');
  await expectText('Everything is backed up');
});

test('two signatures in conflict are both drawn for comparing', async () => {
  const { server, inspection } = aStartedInspection();
  const signature = aSignature([inspection]);
  const stored = await afterEarlierWork(server, ({ records }) => records.save([signature]));
  server.seed([{ ...signature, svgPath: 'M9 9L99 99', updatedAt: new Date().toISOString() }]);
  await openApp({ server, ...stored });

  await press('Sync: 1 conflict to review');
  await press('Compare');
  const drawings = await screen.findAllByRole('img', { name: 'Signature' });
  const paths = drawings.map((drawing) => drawing.findByType(Path).props.d);
  expect(paths).toEqual(['M9 9L99 99', signature.svgPath]);
});

test('restoring an edit that lost to a closure leaves the action closed', async () => {
  const { server, inspection, finding } = aStartedInspection();
  const action = anAction(finding);
  server.seed([finding, action]);
  const mine = { type: action.type, id: action.id, title: 'Fit a mid rail too' };
  const stored = await afterEarlierWork(server, ({ records }) => records.save([mine]));
  const closure = { status: 'closed', closeNote: 'Rail fitted' };
  server.seed([edited(action, { ...closure, updatedAt: new Date().toISOString() })]);
  await openApp({ server, ...stored });

  await press('Sync: 1 conflict to review');
  await press('Compare');
  await press('Restore my version');
  const onServer = () => server.store.content(server.user, inspection.id).actions;
  await waitFor(() => expect(onServer()).toMatchObject([{ ...mine, ...closure }]));
});

test('a photo that has used its retries shows the Retry badge, which uploads it', async () => {
  const { server, inspection, finding } = aStartedInspection();
  const accept = server.routes['POST /media'];
  server.routes['POST /media'] = () => {
    throw new Problem('internal');
  };
  const stored = await afterEarlierWork(server, async ({ photos, records, sync }) => {
    const sha256 = await photos.store(Uint8Array.of(1, 2, 3));
    await records.save([finding, aPhoto(finding, { sha256 })]);
    while (await sync.now());
  });
  server.routes['POST /media'] = accept;

  const path = `inspections/${inspection.id}/observations/${finding.id}`;
  await openApp({ server, path, ...stored });
  await press('Retry upload');
  const photoOnServer = () => server.store.content(server.user, inspection.id).photos[0];
  await waitFor(() => expect(photoOnServer().remoteKey).not.toBeNull());
  await waitFor(() => expect(screen.queryByLabelText(/upload/i)).toBeNull());
});

test('a new device reports that it is getting work until its checklists are downloaded', async () => {
  const { server } = aStartedInspection();
  let finishDownload;
  const download = new Promise((resolve) => (finishDownload = resolve));
  server.routes['GET /checklists/{id}'] = () => download;
  await openApp({ server, path: 'sync' });
  await expectText(/^Last backup/);
  await expectText('Getting your work');

  finishDownload(server.checklists[0]);
  await expectText('Everything is backed up');
});
