export const findMedia = (db, companyId, sha256) =>
  db('media').where({ companyId, sha256 }).first();

export const listImages = (db, companyId, sha256s) =>
  db('media').where({ companyId }).whereNotNull('width').whereRaw('sha256 = any(?)', [sha256s]);

export const insertMedia = (db, file) =>
  db('media').insert(file).onConflict(['companyId', 'sha256']).ignore();

export const addUploader = (db, { id: userId, companyId }, sha256) =>
  db('media')
    .where({ companyId, sha256 })
    .whereRaw('? <> all(uploader_ids)', [userId])
    .update({ uploaderIds: db.raw('array_append(uploader_ids, ?)', [userId]) });
