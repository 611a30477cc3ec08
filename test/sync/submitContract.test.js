import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { edited } from '@toeboard/core/test/support/records.js';
import { aSignedInspection } from '@toeboard/core/test/support/signedInspection.js';
import { aSend } from '@toeboard/server/test/support/reports.js';
import { outcomesOf } from '@toeboard/server/test/support/sync.js';
import { range } from 'es-toolkit';
import { onBothServers } from '../support/bothServers.js';

onBothServers((newCompany) => {
  async function stored(options) {
    const { admin, items, newInspection } = await newCompany();
    const { groupId, checklistId } = newInspection();
    const signed = aSignedInspection({ id: checklistId, items }, { groupId, ...options });
    await admin.push(signed.records);
    const path = `/inspections/${signed.inspection.id}`;
    const submit = (fields) =>
      admin.http.post(`${path}/submit`, aSend(signed, { format: 'docx', ...fields }));
    return {
      ...signed,
      admin,
      path,
      submit,
      refusalOf: (fields) => submit(fields).then(assert.fail, (error) => error.response.data.error),
      current: async () => (await admin.open(signed.inspection)).inspection,
    };
  }

  it('refuses an inspection that is not finished, or that only the contact has signed', async () => {
    const unfinished = await stored({ status: 'in_progress' });
    assert.equal((await unfinished.refusalOf()).code, 'not_completed');

    const unsigned = await stored({ signers: ['contact'] });
    for (const kind of ['full', 'courtesy']) {
      assert.deepEqual(await unsigned.refusalOf({ kind }), {
        code: 'signature_required',
        message: 'Inspector signature required',
      });
    }
  });

  it('refuses what the sender has not seen, and what was edited after signing', async () => {
    const { admin, inspection, refusalOf, current } = await stored();
    await admin.push([edited(inspection, { siteName: 'Another site' })]);

    assert.equal((await refusalOf()).code, 'changed');
    const { contentHash } = await current();
    assert.equal((await refusalOf({ contentHash })).code, 'signature_required');
  });

  it('names a photo that has not been uploaded', async () => {
    const { refusalOf } = await stored({ findings: [{ photos: [{}] }] });
    const { code, message } = await refusalOf();
    assert.equal(code, 'photos_pending');
    assert.equal(message, 'Not uploaded yet: photo 1 of finding 1 (Fall protection).');
  });

  it('takes 1 to 20 valid recipients, each once', async () => {
    const { submit, refusalOf } = await stored();
    const tooMany = range(21).map((n) => `reader${n}@example.com`);
    for (const recipients of [[], ['nobody'], ['a@example.com\r\nBcc: b@example.com'], tooMany]) {
      assert.equal((await refusalOf({ recipients })).code, 'invalid');
    }
    const { recipients } = await submit({ recipients: [' Ann@Example.com', 'ann@example.com'] });
    assert.deepEqual(recipients, ['ann@example.com']);
  });

  it('sends a courtesy copy to the site contact only, and leaves the status alone', async () => {
    const { inspection, submit, current } = await stored();
    const { recipients } = await submit({ kind: 'courtesy', recipients: ['other@example.com'] });
    assert.deepEqual(recipients, [inspection.contactEmail]);
    assert.equal((await current()).status, 'completed');

    const { refusalOf } = await stored({ contactEmail: '' });
    assert.match(
      (await refusalOf({ kind: 'courtesy', recipients: [] })).message,
      /contact's email/,
    );
  });

  it('makes one submission of five at once and a later retry, and locks the inspection', async () => {
    const { admin, inspection, path, submit, current } = await stored();
    const id = randomUUID();
    const replies = [
      ...(await Promise.all(range(5).map(() => submit({ id })))),
      await submit({ id }),
    ];

    assert.equal(new Set(replies.map(({ fileKey, sentAt }) => fileKey + sentAt)).size, 1);
    assert.equal((await admin.http.get(`${path}/submissions`)).submissions.length, 1);
    assert.equal((await current()).status, 'submitted');
    assert.deepEqual(outcomesOf(await admin.push([edited(inspection, { client: 'Other' })])), [
      'submitted',
    ]);
  });

  it('sends a submitted report again, and lists the newest first', async () => {
    const { admin, path, submit, current } = await stored();
    const first = await submit();
    const second = await submit({ template: 'summary' });

    const { submissions } = await admin.http.get(`${path}/submissions`);
    assert.deepEqual(
      submissions.map(({ id }) => id),
      [second.id, first.id],
    );
    assert.equal((await current()).submittedAt, first.sentAt);
  });

  it('counts each preview once, however often it is told', async () => {
    const { admin, path, current } = await stored();
    const preview = async (id) => (await admin.http.post(`${path}/previews`, { id })).previewCount;
    const id = randomUUID();

    assert.deepEqual(await Promise.all([preview(id), preview(id)]), [1, 1]);
    assert.equal(await preview(randomUUID()), 2);
    assert.equal((await current()).previewCount, 2);
  });
});
