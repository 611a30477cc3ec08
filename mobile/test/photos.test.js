import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { App } from '../App.js';
import { aCompany } from './support/actions.js';
import { anImageFile, cameraPermission, imageIn, takePictureAsync } from './support/images.js';
import { expectText, fill, openApp, press } from './support/openApp.js';
import { answer, draw, openInspection } from './support/walk.js';

jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./support/images.js'));
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./support/images.js').imageManipulator,
);
jest.mock('expo-camera', () => {
  const { CameraView, cameraPermission: ask } = jest.requireActual('./support/images.js');
  const { createPermissionHook } = jest.requireActual('expo');
  return {
    CameraView,
    useCameraPermissions: createPermissionHook({ getMethod: ask, requestMethod: ask }),
  };
});

const never = () => new Promise(() => {});
const picked = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const keptImages = ({ files }) => [...files.stored.values()].map(imageIn);

async function openEditor(standIns) {
  const opened = await openInspection(standIns);
  await answer(opened.items[0], 'Deficient');
  await fill({ Notes: 'Rail missing' });
  return opened;
}

async function pick(...uris) {
  launchImageLibraryAsync.mockResolvedValueOnce(picked(...uris));
  await press('Gallery');
}

test('two picks that are both named image.jpg are two photos, of at most 2048 px', async () => {
  const { services, expectStored } = await openEditor();

  await pick(anImageFile('image.jpg'), anImageFile('image.jpg', { width: 600, height: 800 }));

  const uploaded = { remoteKey: expect.any(String) };
  const { photos } = await expectStored({ photos: [uploaded, uploaded] });
  expect(keptImages(services)).toMatchObject([
    { width: 2048, height: 1536 },
    { width: 600, height: 800 },
  ]);
  const hashes = await Promise.all([...services.files.stored.values()].map(services.sha256));
  expect(new Set(photos.map(({ sha256 }) => sha256))).toEqual(new Set(hashes));
});

test('HEIC named .jpg is converted, and what cannot be decoded is refused', async () => {
  const { services, expectStored } = await openEditor();

  await pick(anImageFile('a.jpg', { format: 'unknown' }), anImageFile('b.jpg', { format: 'heic' }));

  await expectStored({ photos: [{ remoteKey: expect.any(String) }] });
  expect(keptImages(services)).toMatchObject([{ format: 'jpeg' }]);
  expect(screen.getAllByText(/That image couldn't be read/)[0]).toBeOnTheScreen();
});

test('of three photos taken and two removed, one is uploaded, stored and counted', async () => {
  const { server, services, expectStored } = await openEditor();
  services.network.setConnected(false);

  await press('Camera');
  for (const count of ['1 photo', '2 photos', '3 photos']) {
    await press('Take photo');
    await expectText(count);
  }
  for (const count of ['2 photos', '1 photo']) {
    await press('Photo 1');
    await press('Remove photo');
    await press('Remove');
    await expectText(count);
  }
  services.network.setConnected(true);

  await expectStored({
    inspection: { photoCount: 1 },
    photos: [{ remoteKey: expect.any(String) }],
  });
  expect(server.requests.filter(({ path }) => path === '/media')).toHaveLength(1);
  await waitFor(() => expect(services.files.stored.size).toBe(1));
});

test('after a capture that never returns, the camera works again and the note is there', async () => {
  const log = jest.fn();
  await openEditor({ log });
  await press('Camera');
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  takePictureAsync.mockImplementationOnce(never);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  fireEvent.press(shutter);
  const [giveUp] = timers.mock.calls.find(([, delay]) => delay === 10_000);
  timers.mockRestore();
  giveUp();
  await expectText("The camera didn't take that photo. Try again.");
  expect(log).toHaveBeenCalledTimes(1);

  await press('Take photo');
  await expectText('1 photo');
  await press('Done');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Rail missing');
});

test('when the app is ended behind the picker, the note and the pick both survive', async () => {
  const { services, expectStored } = await openEditor();
  launchImageLibraryAsync.mockClear().mockImplementationOnce(never);
  await press('Gallery');
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());

  screen.unmount();
  getPendingResultAsync.mockResolvedValueOnce(picked(anImageFile('image.jpg')));
  render(<App services={services} />);

  await expectStored({
    observations: [{ notes: 'Rail missing' }],
    photos: [{ remoteKey: expect.any(String) }],
  });
});

test('a denied camera leads to Settings, and opens once it has been allowed there', async () => {
  const { services } = await openEditor();
  cameraPermission.mockResolvedValueOnce({ granted: false });

  await press('Camera');
  await expectText('Camera access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  services.appState.comeToForeground();
  await press('Take photo');
  await expectText('1 photo');
});

test('a caption and marks are saved beside a photo, whose bytes stay as they were', async () => {
  const { expectStored } = await openEditor();
  await pick(anImageFile('image.jpg'));
  const { photos } = await expectStored({ photos: [{ marks: '' }] });
  const size = { width: 400, height: 300 };

  await press('Photo 1');
  await fill({ Caption: 'East edge' });
  await press('Mark up');
  await expectText('Done marking');
  fireEvent(screen.getByLabelText('East edge'), 'load', { nativeEvent: { source: size } });
  await draw('Drawing area', size, [
    [40, 30],
    [200, 150],
  ]);
  await draw('Drawing area', size, [
    [0, 0],
    [500, 300],
  ]);
  await expectStored({ photos: [{ marks: 'M100 100L500 500M0 0L1000 1000' }] });
  await press('Undo');

  await expectStored({
    photos: [{ sha256: photos[0].sha256, caption: 'East edge', marks: 'M100 100L500 500' }],
  });
});

async function openCloseOutCamera() {
  const { server, visit } = aCompany();
  const { actions } = visit([{}]);
  return openApp({ server, path: `actions/${actions[0].id}/camera` });
}

async function takePhotoOf(subject) {
  takePictureAsync.mockResolvedValueOnce({ uri: anImageFile('shot.jpg', { shows: subject }) });
  await press('Take photo');
  await screen.findByLabelText('New photo');
}

test('a close-out photo is recorded only if it is accepted on review', async () => {
  const { services } = await openCloseOutCamera();

  await takePhotoOf('the floor');
  await press('Discard');
  await takePhotoOf('the new rail');
  await press('Use photo');

  await screen.findByLabelText('Close-out photo 1');
  expect(screen.queryByLabelText('Close-out photo 2')).toBeNull();
  expect(keptImages(services)).toMatchObject([{ shows: 'the new rail' }]);
});

test('Back asks before it drops a close-out photo that is under review', async () => {
  await openCloseOutCamera();
  await takePhotoOf('the new rail');

  await press('Go back');

  await expectText('Discard your changes?');
});
