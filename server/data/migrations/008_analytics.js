export async function up(db) {
  // Derived from an inspection in the statement that stores it, so no foreign key slows a push.
  await db.schema.createTable('outcomes', (table) => {
    table.uuid('id').primary();
    table.uuid('company_id').notNullable();
    table.uuid('group_id').notNullable();
    table.uuid('checklist_id').notNullable();
    table.uuid('inspector_id').notNullable();
    // Null while the inspection is reopened.
    table.timestamp('completed_at');
    table.double('score');
    table.integer('critical_count').notNullable();
    table.specificType('site_key', 'text collate "C"').notNullable();
    table.specificType('deficiencies', 'bigint[]').notNullable();

    table.index(['company_id', 'completed_at', 'id']);
    table.index(['company_id', 'checklist_id']);
  });
}

export async function down(db) {
  await db.schema.dropTable('outcomes');
}
