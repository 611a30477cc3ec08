import { pickBy } from 'es-toolkit';
import { readValue, writeValue } from './values.js';

const KEY = 'drafts';

/** @returns {Promise<string | undefined>} Text that was typed under this name and not yet used. */
export const readDraft = async (sql, name) => (await readValue(sql, KEY))?.[name];

/** Empty text removes the draft. */
export async function writeDraft(sql, name, text) {
  const drafts = { ...(await readValue(sql, KEY)), [name]: text };
  await writeValue(sql, KEY, pickBy(drafts, Boolean));
}
