import { Directory, File, Paths } from 'expo-file-system';
import { files } from '../services/files';

test("a photo is still found after an update moves the app's folder and empties its cache", async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  await files.write('rail.jpg', bytes);

  const newHome = new Directory('file:///mock/updated/');
  const newFolder = new Directory(newHome, 'photos');
  newFolder.create({ intermediates: true });
  for (const file of new Directory(Paths.document, 'photos').list()) file.moveSync(newFolder);
  Paths.cache.delete();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newHome);

  const uri = 'file:///mock/updated/photos/rail.jpg';
  expect(await files.uriOf('rail.jpg')).toBe(uri);
  expect(await files.formPartOf('rail.jpg')).toEqual({ uri, name: 'rail.jpg', type: 'image/jpeg' });
  expect([...(await new File(uri).bytes())]).toEqual([...bytes]);

  await files.remove('rail.jpg');
  expect(await files.has('rail.jpg')).toBe(false);
});
