export async function up(db) {
  await db.schema.createTable('companies', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.text('name').notNullable();
    table.text('time_zone').notNullable();
    table.text('logo_sha256');
    table.text('cover_letter_template').notNullable().defaultTo('');
    table.enu('plan', ['free', 'trial', 'full']).notNullable().defaultTo('free');
    table.timestamp('trial_ends_at');
    table.timestamp('change_clock').notNullable();
    table.timestamp('created_at').notNullable();
  });

  await db.schema.createTable('groups', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('company_id').notNullable().references('companies.id');
    table.text('name').notNullable();
    table.enu('kind', ['user', 'company']).notNullable();
  });
  await db.raw('create unique index groups_name_unique on groups (company_id, lower(name))');

  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('company_id').notNullable().references('companies.id').index();
    table.text('email').notNullable().unique();
    table.text('name').notNullable();
    table.enu('role', ['admin', 'inspector']).notNullable();
    table.specificType('group_ids', 'uuid[]').notNullable();
    table.boolean('active').notNullable().defaultTo(true);
    table.text('password_hash').notNullable();
    table.timestamp('access_changed_at');
    table.timestamp('created_at').notNullable();
  });

  await db.schema.createTable('sessions', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('user_id').notNullable().references('users.id').index();
    table.text('token_hash').notNullable().unique();
    table.timestamp('expires_at').notNullable();
  });

  await db.schema.createTable('invitations', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('company_id').notNullable().references('companies.id');
    table.uuid('invited_by').notNullable().references('users.id');
    table.text('email').notNullable();
    table.enu('role', ['admin', 'inspector']).notNullable();
    table.specificType('group_ids', 'uuid[]').notNullable();
    table.text('code_hash').index();
    table.text('failure_reason');
    table.timestamp('expires_at').notNullable();
    table.unique(['company_id', 'email']);
  });

  await db.schema.createTable('sign_in_codes', (table) => {
    table.uuid('user_id').notNullable().references('users.id');
    table.enu('purpose', ['signin', 'reset']).notNullable();
    table.text('code_hash').notNullable();
    table.integer('tries_left').notNullable();
    table.timestamp('expires_at').notNullable();
    table.primary(['user_id', 'purpose']);
  });

  // In the shape and column order that rate-limiter-flexible expects.
  await db.schema.createTable('rate_limits', (table) => {
    table.text('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire');
  });
}

export async function down(db) {
  await db.raw(
    'drop table rate_limits, sign_in_codes, invitations, sessions, users, groups, companies',
  );
}
