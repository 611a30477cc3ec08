const PLAN_TIMES = ['full_since', 'full_ended_at', 'upgrade_requested_at', 'trial_warned_at'];

export async function up(db) {
  await db.schema.createTable('usage_counters', (table) => {
    table.uuid('company_id').notNullable().references('companies.id');
    table.text('month').notNullable();
    table.integer('inspections').notNullable().defaultTo(0);
    table.integer('submissions').notNullable().defaultTo(0);
    table.integer('courtesy_submissions').notNullable().defaultTo(0);
    table.primary(['company_id', 'month']);
  });

  await db.schema.alterTable('companies', (table) => {
    for (const column of PLAN_TIMES) table.timestamp(column);
  });
}

export async function down(db) {
  await db.schema.alterTable('companies', (table) => table.dropColumns(...PLAN_TIMES));
  await db.schema.dropTable('usage_counters');
}
