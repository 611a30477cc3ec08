import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anInspection } from '@toeboard/core/test/support/records.js';
import { openDatabase } from '../../mobile/database/database.js';
import { MIGRATIONS } from '../../mobile/database/migrations.js';
import { listWaiting } from '../../mobile/database/outbox.js';
import { countWork } from '../../mobile/sync/status.js';
import { createMemorySqlite } from '../support/memorySqlite.js';

const open = async (file, migrations) =>
  (await openDatabase(await file.open(), migrations)).forUser('someone');

/** A file as the first version left it, with one unsent inspection. */
async function aFirstVersionFile(inspection) {
  const file = createMemorySqlite();
  const db = await open(file, MIGRATIONS.slice(0, 1));
  await db.write((sql) =>
    sql.run(
      `INSERT INTO records (user_id, id, type, inspection_id, live, sync_state, data)
       VALUES ($user, $id, 'inspection', $id, 1, 'local', $inspection)`,
      { id: inspection.id, inspection },
    ),
  );
  return file;
}

test('an upgrade keeps unsent work', async () => {
  const inspection = anInspection();
  const db = await open(await aFirstVersionFile(inspection));

  const [{ record }] = await db.read((sql) => listWaiting(sql, 10));
  assert.deepEqual(record, { ...inspection, syncState: 'local', syncError: null });
  assert.equal((await db.read(countWork)).waitingCount, 1);
});

test('a step that fails leaves nothing behind, so the next start can run it again', async () => {
  const file = await aFirstVersionFile(anInspection());
  const step = 'CREATE TABLE notes (text TEXT)';
  await assert.rejects(open(file, [...MIGRATIONS, `${step}; DELETE FROM records; NOT SQL`]));

  const db = await open(file, [...MIGRATIONS, step]);
  assert.equal((await db.read(countWork)).waitingCount, 1);
});

test('an older app leaves a newer file alone', async () => {
  const file = createMemorySqlite();
  await open(file);
  await assert.rejects(open(file, MIGRATIONS.slice(0, -1)), /newer version of Toeboard/);
});
