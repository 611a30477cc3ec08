/** What every synced record has; see StoredRecord in core/sync/merge.js. */
function recordColumns(table) {
  table.uuid('id').primary();
  table.uuid('company_id').notNullable();
  table.timestamp('updated_at').notNullable();
  table.timestamp('stamp').notNullable();
  table.uuid('edited_by');
  table.boolean('deleted').notNullable();
  table.boolean('live').notNullable();
  table.text('device_id');
  table.jsonb('receipts').notNullable();
}

function childColumns(table) {
  recordColumns(table);
  table.uuid('inspection_id').notNullable().references('inspections.id').index();
}

function inspections(table) {
  recordColumns(table);
  table.foreign('company_id').references('companies.id');
  table.uuid('group_id').notNullable().references('groups.id');
  table.uuid('checklist_id').notNullable().references('checklists.id');
  table.uuid('inspector_id').notNullable().references('users.id');
  table.text('inspector_name').notNullable();
  table.text('site_name').notNullable();
  table.text('client').notNullable();
  table.text('site_key').notNullable();
  table.text('contact_name').notNullable();
  table.text('contact_email').notNullable();
  table.text('corrected_contact_email').notNullable().defaultTo('');
  table.double('lat');
  table.double('lng');
  table.text('location_source');
  table.integer('location_accuracy');
  table.text('status').notNullable();
  table.timestamp('started_at').notNullable();
  table.timestamp('completed_at');
  table.timestamp('submitted_at');
  table.timestamp('archived_at');
  table.timestamp('first_stamp').notNullable();
  table.double('score');
  table.integer('item_count').notNullable();
  table.integer('answered_count').notNullable();
  table.integer('finding_count').notNullable();
  table.integer('critical_count').notNullable();
  table.integer('photo_count').notNullable();
  table.integer('preview_count').notNullable();
  table.integer('record_count').notNullable();

  table.index(['company_id', 'stamp', 'id']);
  table.index(['company_id', 'first_stamp', 'id']);
  table.index(['company_id', 'started_at', 'id']);
  table.index(['company_id', 'submitted_at', 'id']);
  // A key can be longer than a B-tree entry may be.
  table.index('site_key', 'inspections_site_key_index', 'hash');
}

function inspectionAnswers(table) {
  table.uuid('inspection_id').primary().references('inspections.id');
  table.jsonb('answers').notNullable();
}

function observations(table) {
  childColumns(table);
  table.uuid('item_id');
  table.text('notes').notNullable();
  table.smallint('severity');
  table.specificType('contributing_factors', 'text[]').notNullable();
  table.text('recommendation').notNullable();
  table.timestamp('created_at').notNullable();
}

function photos(table) {
  childColumns(table);
  table.uuid('observation_id').notNullable().references('observations.id').index();
  table.text('sha256').notNullable().index();
  table.text('remote_key');
  table.text('caption').notNullable();
  table.text('marks').notNullable();
  table.timestamp('created_at').notNullable();
}

function signatures(table) {
  childColumns(table);
  table.text('role').notNullable();
  table.text('signer_name').notNullable();
  table.text('svg_path').notNullable();
  table.timestamp('signed_at').notNullable();
  table.text('content_hash');
}

function correctiveActions(table) {
  childColumns(table);
  table.uuid('observation_id').notNullable().references('observations.id').index();
  table.text('title').notNullable();
  table.uuid('assignee_id').references('users.id');
  table.text('responsible_party').notNullable();
  table.text('responsible_email').notNullable();
  table.date('due_date');
  table.text('status').notNullable();
  table.text('close_note').notNullable();
  table.timestamp('closed_at');
  table.text('closed_by_name').notNullable();
  table.text('reopen_reason').notNullable();
  table.timestamp('fix_reported_at');

  table.index(['company_id', 'status', 'due_date']);
}

function actionEvents(table) {
  childColumns(table);
  table.uuid('action_id').notNullable().references('corrective_actions.id').index();
  table.text('kind').notNullable();
  table.text('text').notNullable();
  table.text('sha256').index();
  table.text('remote_key');
  table.uuid('author_id').references('users.id');
  table.text('author_name').notNullable();
  table.boolean('via_link').notNullable();
  table.timestamp('created_at').notNullable();
}

function conflictCopies(table) {
  table.uuid('id').primary();
  table.uuid('inspection_id').notNullable().references('inspections.id');
  table.uuid('record_id').notNullable();
  table.uuid('user_id').references('users.id');
  table.uuid('winner_id').references('users.id');
  table.jsonb('copy').notNullable();
  table.boolean('dismissed').notNullable().defaultTo(false);
  table.timestamp('created_at').notNullable();
  table.timestamp('stamp').notNullable();

  table.index(['user_id', 'stamp']);
}

const TABLES = {
  inspections,
  inspection_answers: inspectionAnswers,
  observations,
  photos,
  signatures,
  corrective_actions: correctiveActions,
  action_events: actionEvents,
  conflict_copies: conflictCopies,
};

export async function up(db) {
  for (const [name, columns] of Object.entries(TABLES)) await db.schema.createTable(name, columns);
  // The answers are mostly random ids, which cost much time to compress for little gain.
  await db.raw('alter table inspection_answers alter answers set storage external');
}

export async function down(db) {
  for (const name of Object.keys(TABLES).reverse()) await db.schema.dropTable(name);
}
