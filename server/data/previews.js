/** @returns {Promise<boolean>} Whether it is new. */
export async function insertPreview(db, preview) {
  const inserted = await db('previews').insert(preview, 'id').onConflict().ignore();
  return inserted.length > 0;
}
