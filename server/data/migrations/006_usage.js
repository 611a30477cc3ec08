export async function up(db) {
  await db.schema.createTable('usage_counters', (table) => {
    table.uuid('company_id').notNullable().references('companies.id');
    table.text('month').notNullable();
    table.integer('inspections').notNullable().defaultTo(0);
    table.integer('submissions').notNullable().defaultTo(0);
    table.integer('courtesy_submissions').notNullable().defaultTo(0);
    table.primary(['company_id', 'month']);
  });
}

export async function down(db) {
  await db.schema.dropTable('usage_counters');
}
