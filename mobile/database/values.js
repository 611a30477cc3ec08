/** @returns {Promise<unknown>} Null when nothing is kept under `key`. */
export async function readValue(sql, key) {
  const [row] = await sql.all(
    'SELECT value FROM kept_values WHERE user_id = $user AND key = $key',
    {
      key,
    },
  );
  return row ? JSON.parse(row.value) : null;
}

/** Keeps a small value. A change is announced under its key. */
export async function writeValue(sql, key, value) {
  const { changes } = await sql.run(
    `INSERT INTO kept_values (user_id, key, value) VALUES ($user, $key, $json)
     ON CONFLICT DO UPDATE SET value = $json WHERE value <> $json`,
    { key, json: JSON.stringify(value) },
  );
  if (changes > 0) sql.announce(key);
}
