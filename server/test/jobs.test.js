import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { queueMail } from '../logic/mail.js';
import { composeMail } from '../mail/layout.js';
import { anEmail } from './support/people.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

const server = await startTestServer();
after(() => server.stop());
const { services, db, inbox } = server;

const aMail = (to, subject = 'Hello') => ({
  to,
  ...composeMail({ subject, heading: subject, blocks: [] }),
});

test('a job queued in a transaction that rolls back never runs', async () => {
  const to = anEmail();
  const failing = db.transaction(async (trx) => {
    await queueMail(services, trx, aMail(to, 'Rolled back'));
    throw new Error('Changed my mind');
  });
  await assert.rejects(failing, /Changed my mind/);
  await db.transaction((trx) => queueMail(services, trx, aMail(to, 'Committed')));

  await server.settle();
  assert.deepEqual(
    inbox.mailsTo(to).map(({ subject }) => subject),
    ['Committed'],
  );
});

test('two servers share a backlog, and run each job once', async () => {
  const to = anEmail();
  const mails = range(12).map((n) => aMail(to, `Mail ${n}`));
  const second = await server.startAnother();
  await queueMail(services, db, mails.slice(0, 6));
  await queueMail(second.services, second.db, mails.slice(6));

  await server.settle();
  const subjects = (list) => list.map(({ subject }) => subject).sort();
  assert.deepEqual(subjects(inbox.mailsTo(to)), subjects(mails));
});

test('mail waits while the mail server is down, and goes out when it is back', async () => {
  const to = anEmail();
  await inbox.stop();
  await queueMail(services, db, aMail(to));
  await until(() => db('pgboss.job').where({ state: 'retry' }).first());

  await inbox.start();
  assert.equal((await inbox.waitFor(to)).subject, 'Hello');
});

test('mail also waits while the mail server turns the sender away', async () => {
  const to = anEmail();
  await server.settle();
  inbox.refusesSenders = true;
  await queueMail(services, db, aMail(to));
  await server.settle();

  inbox.refusesSenders = false;
  assert.equal((await inbox.waitFor(to)).subject, 'Hello');
});

test('a mail that is refused for good is not tried again', async () => {
  inbox.refuse = () => 'No such mailbox';
  await queueMail(services, db, aMail(anEmail()));

  await server.settle();
  assert.deepEqual(await db('pgboss.job'), []);
});
