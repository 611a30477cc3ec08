/**
 * The device's schema, one step a version. Phones in the field hold unsent work under every
 * version ever released, so add steps at the end and never change a released one.
 */
export const MIGRATIONS = [
  `CREATE TABLE kept_values (
     user_id TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (user_id, key)
   );

   CREATE TABLE checklists (
     user_id TEXT NOT NULL,
     id TEXT NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (user_id, id)
   );

   CREATE TABLE records (
     user_id TEXT NOT NULL,
     id TEXT NOT NULL,
     type TEXT NOT NULL,
     inspection_id TEXT NOT NULL,
     parent_id TEXT,
     live INTEGER NOT NULL,
     sync_state TEXT NOT NULL,
     sync_error TEXT,
     base_updated_at TEXT,
     sha256 TEXT,
     site_key TEXT,
     started_at TEXT,
     summary_outdated INTEGER NOT NULL DEFAULT 0,
     unconfirmed INTEGER NOT NULL DEFAULT 0,
     data TEXT NOT NULL,
     server_data TEXT,
     PRIMARY KEY (user_id, id)
   );
   -- Most rows are answers, so each index that includes them slows a first pull.
   CREATE INDEX records_by_inspection ON records (user_id, inspection_id, type);
   CREATE INDEX records_by_parent ON records (user_id, parent_id) WHERE parent_id <> inspection_id;
   CREATE INDEX records_actions ON records (user_id, type) WHERE type = 'correctiveAction';
   CREATE INDEX records_by_file ON records (user_id, sha256) WHERE sha256 IS NOT NULL;
   CREATE INDEX records_by_site ON records (user_id, site_key) WHERE site_key IS NOT NULL;
   CREATE INDEX records_by_start ON records (user_id, type, started_at) WHERE type = 'inspection';
   CREATE INDEX records_hidden ON records (user_id, inspection_id) WHERE NOT live;
   CREATE INDEX records_outdated ON records (user_id) WHERE summary_outdated;
   CREATE INDEX records_unconfirmed ON records (user_id) WHERE unconfirmed;
   CREATE INDEX records_unsettled ON records (user_id, inspection_id)
     WHERE sync_state <> 'synced' OR sync_error IS NOT NULL;`,

  `CREATE TABLE files (
     user_id TEXT NOT NULL,
     sha256 TEXT NOT NULL,
     upload_state TEXT NOT NULL,
     failures INTEGER NOT NULL DEFAULT 0,
     error TEXT,
     stored_at TEXT NOT NULL,
     PRIMARY KEY (user_id, sha256)
   );

   CREATE TABLE sends (
     user_id TEXT NOT NULL,
     id TEXT NOT NULL,
     inspection_id TEXT NOT NULL,
     request TEXT NOT NULL,
     error TEXT,
     PRIMARY KEY (user_id, id)
   );

   CREATE TABLE conflicts (
     user_id TEXT NOT NULL,
     id TEXT NOT NULL,
     inspection_id TEXT NOT NULL,
     dismissed INTEGER NOT NULL DEFAULT 0,
     data TEXT NOT NULL,
     PRIMARY KEY (user_id, id)
   );`,
];
