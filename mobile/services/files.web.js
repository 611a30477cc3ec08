const uris = new Map();

async function folder() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('photos', { create: true });
}

async function fileNamed(name) {
  const handle = await (await folder()).getFileHandle(name);
  return handle.getFile();
}

function nullIfMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

/** A write that was cut short leaves an empty file. */
const has = async (name) => (await fileNamed(name).catch(nullIfMissing))?.size > 0;

/** Photos by name, in the origin's private file system. */
export const files = {
  has,
  formPartOf: fileNamed,

  async uriOf(name) {
    if (!uris.has(name)) uris.set(name, URL.createObjectURL(await fileNamed(name)));
    return uris.get(name);
  },

  async write(name, bytes) {
    // A name stands for its bytes, and writing them again would break the address given out.
    if (await has(name)) return;
    const handle = await (await folder()).getFileHandle(name, { create: true });
    await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
  },

  async remove(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
    await (await folder()).removeEntry(name).catch(nullIfMissing);
  },
};
