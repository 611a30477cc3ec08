import { pickBy } from 'es-toolkit';
import { readValue, writeValue } from './values.js';

const KEY = 'drafts';

/** @returns {Promise<unknown>} The unsubmitted form input stored under `name`, or undefined. */
export const readDraft = async (sql, name) => (await readValue(sql, KEY))?.[name];

/** @param {unknown} draft Any JSON value. Null or an empty string removes the draft. */
export async function writeDraft(sql, name, draft) {
  const drafts = { ...(await readValue(sql, KEY)), [name]: draft };
  await writeValue(sql, KEY, pickBy(drafts, Boolean));
}
