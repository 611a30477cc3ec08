export async function up(db) {
  await db.schema.createTable('checklists', (table) => {
    table.uuid('id').primary();
    table.uuid('company_id').references('companies.id').index();
    // All versions of one checklist share it.
    table.uuid('series_id').notNullable();
    table.integer('version').notNullable();
    table.text('title').notNullable();
    table.text('sector').notNullable();
    table.integer('item_count').notNullable();
    // A version is never edited and always read whole, so its items are one document.
    table.json('items').notNullable();
    // Of a built-in checklist: the file it came from, and a hash of what was loaded.
    table.text('source_file');
    table.text('source_hash');
    table.timestamp('created_at').notNullable();
    table.timestamp('retired_at');
    table.unique(['series_id', 'version']);
  });
}

export async function down(db) {
  await db.schema.dropTable('checklists');
}
