function fixLinks(table) {
  table.uuid('id').primary();
  table.uuid('company_id').notNullable().references('companies.id');
  table.uuid('inspection_id').notNullable().references('inspections.id');
  table.text('role').notNullable();
  table.text('email').notNullable();
  table.timestamp('expires_at').notNullable();
  table.timestamp('revoked_at');
  table.timestamp('sent_at');
  table.text('failure').notNullable().defaultTo('');
  table.text('visitor_name').notNullable().defaultTo('');
  table.specificType('answered_action_ids', 'uuid[]').notNullable().defaultTo('{}');

  table.unique(['inspection_id', 'role', 'email']);
  table.index(['company_id', 'expires_at']);
}

// A hash cannot be mailed again, so each mail of a link carries a token of its own.
function fixTokens(table) {
  table.text('hash').primary();
  table.uuid('link_id').notNullable().references('fix_links.id').index();
  table.timestamp('expires_at').notNullable();
  table.timestamp('revoked_at');
}

function reminderOptOuts(table) {
  table.uuid('company_id').notNullable().references('companies.id');
  table.text('email').notNullable();
  table.primary(['company_id', 'email']);
}

function reminderDays(table) {
  table.uuid('company_id').primary().references('companies.id');
  table.date('last_date').notNullable();
}

const TABLES = {
  fix_links: fixLinks,
  fix_tokens: fixTokens,
  reminder_opt_outs: reminderOptOuts,
  reminder_days: reminderDays,
};

// Lower is more urgent: the due date, and after every due date the closed ones, latest first.
const ACTION_URGENCY = `
  create function action_urgency(due_date date, closed_at timestamptz) returns bigint
  language sql immutable as $$
    select coalesce(
      1e14 - extract(epoch from closed_at at time zone 'UTC') * 1000,
      due_date - date '1970-01-01'
    )::bigint
  $$;
  create index corrective_actions_urgency_index
    on corrective_actions (company_id, action_urgency(due_date, closed_at))`;

export async function up(db) {
  for (const [name, columns] of Object.entries(TABLES)) await db.schema.createTable(name, columns);
  await db.raw(ACTION_URGENCY);
}

export async function down(db) {
  await db.raw('drop function action_urgency cascade');
  for (const name of Object.keys(TABLES).reverse()) await db.schema.dropTable(name);
}
