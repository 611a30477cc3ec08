import { omit } from 'es-toolkit';
import { readValue, writeValue } from './values.js';

const KEY = 'editsSetAside';

const readAll = async (sql) => (await readValue(sql, KEY)) ?? {};

/** The edits that were being typed when the free plan lost its connection. One for each record. */
export const listSetAside = async (sql) => Object.values(await readAll(sql));

export const putAside = async (sql, edit) =>
  writeValue(sql, KEY, { ...(await readAll(sql)), [edit.id]: edit });

export const forgetSetAside = async (sql, id) =>
  writeValue(sql, KEY, omit(await readAll(sql), [id]));
