export async function up(db) {
  await db.schema.createTable('scheduled_reports', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('company_id').notNullable().references('companies.id').index();
    table.text('name').notNullable();
    table.text('cadence').notNullable();
    table.jsonb('filter_json').notNullable();
    table.specificType('recipients', 'text[]').notNullable();
    // By recipient address: why the last mail to it failed.
    table.jsonb('failure_reasons').notNullable().defaultTo('{}');
    // A date and not a moment, so that it follows a change of the company's time zone.
    table.date('next_run_date').notNullable().index();
  });
}

export async function down(db) {
  await db.schema.dropTable('scheduled_reports');
}
