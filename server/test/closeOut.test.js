import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addPhoto, verifyFix } from '@toeboard/core/actions/edits.js';
import {
  aParty,
  editorFor,
  fixLinkIn,
  raiseActions,
  replyAt,
  saveEdits,
  submitToContact,
} from './support/actions.js';
import { readPdf } from './support/documents.js';
import { aJpeg } from './support/images.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-01-07T23:45-08:00' });
after(() => server.stop());

test('the close-out report shows each finding before and after, who closed it, and its history', async () => {
  const admin = await server.signUp({ plan: 'full', timeZone: 'America/Los_Angeles' });
  const apex = aParty();
  const { inspection, actions } = await raiseActions(admin, [
    {
      ...apex,
      severity: 4,
      dueDate: '2027-01-07',
      photo: await aJpeg({ width: 400, height: 300 }),
    },
    { notes: 'Gap <6 ft & rising>', dueDate: '2027-01-05' },
  ]);
  await submitToContact(admin, inspection);
  const url = fixLinkIn(await server.inbox.waitFor(apex.responsibleEmail));
  await server.settle();
  await replyAt(url, actions[0], { photo: await aJpeg({ width: 300, height: 400 }) }).expect(303);
  await saveEdits(admin, verifyFix(actions[0], {}, editorFor(server, admin)));
  const neverUploaded = { sha256: 'f'.repeat(64) };
  await saveEdits(admin, addPhoto(actions[1], neverUploaded, editorFor(server, admin)));

  const { text, images, links } = await readPdf(
    await admin.ok.download(`/inspections/${inspection.id}/closeout.pdf`),
  );

  assert.match(text, /1 of 2 Closed/);
  assert.match(text, /Closed Jan 7, 2027, on time Closed by Sample Admin/);
  assert.match(text, /Sent to Apex Framing.*Reported fixed.*Sample Foreman.*Verified and closed/);
  assert.match(text, /2 days overdue.*Gap <6 ft & rising>/);
  assert.deepEqual(
    images.slice(1).map(({ width }) => width),
    [400, 300],
  );
  assert.equal(links.length, 2);
});

test('on the free plan it comes only after the report has been submitted', async () => {
  const admin = await server.signUp();
  const { inspection } = await raiseActions(admin, [{}]);
  const download = () => admin.get(`/inspections/${inspection.id}/closeout.pdf`);

  await download().expect(403, /plan_required/);
  await submitToContact(admin, inspection);
  await download().expect(200).expect('Content-Type', 'application/pdf');
});
