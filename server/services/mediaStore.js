import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Problem } from '@toeboard/core/problems.js';

const DISK_FULL = ['ENOSPC', 'EDQUOT'];
const STORAGE_FULL = "The server's storage is full, so the file was not saved. Try again later.";

/** A rename survives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

async function writeWhole(file, bytes) {
  const draft = `${file}.${randomUUID()}.part`;
  await fs.mkdir(path.dirname(file), { recursive: true });
  try {
    await fs.writeFile(draft, bytes, { flush: true });
    await fs.rename(draft, file);
  } finally {
    await fs.rm(draft, { force: true });
  }
  await flushFolder(path.dirname(file));
}

/** Files under `root`, in a folder for each company. Several processes may share it. */
export function createMediaStore(root) {
  const pathOf = (name) => path.join(root, ...name.split('_'));

  /** Once this resolves the file is on disk, and no reader ever sees a part of it. */
  async function write(name, bytes) {
    try {
      await writeWhole(pathOf(name), bytes);
    } catch (error) {
      if (!DISK_FULL.includes(error.code)) throw error;
      throw new Problem('unavailable', { message: STORAGE_FULL });
    }
  }

  return {
    pathOf,
    write,
    read: (name) => fs.readFile(pathOf(name)),
  };
}
