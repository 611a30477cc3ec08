export async function up(db) {
  await db.schema.createTable('submissions', (table) => {
    table.uuid('id').primary();
    table.uuid('inspection_id').notNullable().references('inspections.id').index();
    table.uuid('sender_id').notNullable().references('users.id');
    table.text('kind').notNullable();
    table.text('format').notNullable();
    table.text('template').notNullable();
    table.text('content_hash').notNullable();
    table.text('file_key').notNullable().index();
    table.text('file_name').notNullable();
    // What its mail says, kept so that a late retry still agrees with the file.
    table.jsonb('digest').notNullable();
    table.timestamp('sent_at').notNullable();
  });

  await db.schema.createTable('deliveries', (table) => {
    table.uuid('id').primary();
    table.uuid('submission_id').notNullable().references('submissions.id').index();
    table.smallint('position').notNullable();
    table.text('email').notNullable();
    table.text('state').notNullable();
    table.text('reason').notNullable();
    table.timestamp('queued_at').notNullable();
  });

  await db.schema.createTable('previews', (table) => {
    table.uuid('inspection_id').notNullable().references('inspections.id');
    table.uuid('id').notNullable();
    table.primary(['inspection_id', 'id']);
  });
}

export async function down(db) {
  for (const name of ['previews', 'deliveries', 'submissions']) await db.schema.dropTable(name);
}
