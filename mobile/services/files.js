import { Directory, File, Paths } from 'expo-file-system';

// Looked up at each use, since the app's folder moves when the app is updated.
const folder = () => new Directory(Paths.document, 'photos');
const fileNamed = (name) => new File(folder(), name);

/** Photos by name, where the system does not clear them as it does the cache. */
export const files = {
  has: async (name) => fileNamed(name).exists,
  uriOf: async (name) => fileNamed(name).uri,
  formPartOf: async (name) => ({ uri: fileNamed(name).uri, name, type: 'image/jpeg' }),

  /** A file gets its name only once it is whole. */
  async write(name, bytes) {
    folder().create({ idempotent: true });
    const draft = fileNamed(`${name}.part`);
    draft.write(bytes);
    draft.moveSync(fileNamed(name), { overwrite: true });
  },

  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
