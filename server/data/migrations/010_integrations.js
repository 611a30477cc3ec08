export async function up(db) {
  await db.schema.createTable('integrations', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('company_id').notNullable().references('companies.id').index();
    table.text('provider').notNullable();
    table.text('project_ref').notNullable();
    table.text('address').notNullable();
    table.text('encrypted_secret');
    table.uuid('group_id').references('groups.id');
    table.text('site_name').notNullable();
    table.text('client').notNullable();
    table.text('status').notNullable();
    table.text('reason').notNullable();
    table.timestamp('created_at').notNullable();
    table.check("(group_id is null) <> (site_name = '')");
  });

  await db.schema.createTable('project_deliveries', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('integration_id').notNullable().references('integrations.id').onDelete('cascade');
    table.uuid('submission_id').notNullable().references('submissions.id');
    table.text('state').notNullable();
    // Counts the times it was queued afresh. Only the job of the latest round may send it.
    table.integer('round').notNullable().defaultTo(0);
    table.timestamp('queued_at').notNullable();
    table.unique(['integration_id', 'submission_id']);
  });
}

export async function down(db) {
  for (const name of ['project_deliveries', 'integrations']) await db.schema.dropTable(name);
}
