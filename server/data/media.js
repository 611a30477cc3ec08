export const findMedia = (db, companyId, sha256) =>
  db('media').where({ companyId, sha256 }).first();

export const listMedia = (db, companyId, sha256s) =>
  db('media').where({ companyId }).whereRaw('sha256 = any(?)', [sha256s]);

export const insertMedia = (db, file) =>
  db('media').insert(file).onConflict(['companyId', 'sha256']).ignore();
