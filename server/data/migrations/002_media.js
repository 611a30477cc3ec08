export async function up(db) {
  await db.schema.createTable('media', (table) => {
    table.uuid('company_id').notNullable().references('companies.id');
    table.text('sha256').notNullable();
    table.text('content_type').notNullable();
    table.integer('bytes').notNullable();
    table.integer('width');
    table.integer('height');
    table.specificType('uploader_ids', 'uuid[]').notNullable().defaultTo('{}');
    table.timestamp('created_at').notNullable();
    table.primary(['company_id', 'sha256']);
  });
}

export async function down(db) {
  await db.schema.dropTable('media');
}
