import { render, screen, waitFor } from '@testing-library/react-native';
import { Problem } from '@toeboard/core/problems.js';
import { aSignedInspection } from '@toeboard/core/test/support/signedInspection.js';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { App } from '../App.js';
import { openLink } from '../services/links';
import { shareFile } from '../services/sharing';
import { expectText, fill, openApp, press } from './support/openApp.js';

jest.mock('../services/links');
jest.mock('../services/sharing');

const PDF = new Uint8Array([37, 80, 68, 70]);

async function openReport({ company, routes, ...options } = {}) {
  const server = createMemoryServer({ company, routes });
  const { inspection, records } = aSignedInspection(server.checklists[0], {
    groupId: server.group.id,
    ...options,
  });
  server.seed(records);
  const printing = { print: jest.fn(), toPdf: jest.fn(async () => PDF) };
  const { services } = await openApp({
    server,
    printing,
    path: `inspections/${inspection.id}/report`,
  });
  await screen.findByRole('button', { name: 'Submit' });
  return {
    ...services,
    services,
    server,
    inspection,
    stored: () => server.store.content(server.user, inspection.id).inspection,
  };
}

async function openPreview() {
  await press('Preview');
  return (await screen.findByLabelText('Safety inspection report')).props;
}

it("checks the recipients, and only warns of the contact's missing signature", async () => {
  const { stored } = await openReport();
  await expectText('The site contact has not signed');
  await fill({ Recipients: 'owner@' });
  await press('Submit');
  await expectText('Enter a valid email address');

  await fill({ Recipients: 'owner@example.com' });
  await press('Word', 'tab');
  await press('Submit');
  await expectText('Emailed to 2 recipients.');
  await expectText('Standard report, Word');
  expect(stored().status).toBe('submitted');
});

/** Unmounts the app and starts it again on the same device, at the same address. */
function restartApp(services) {
  screen.unmount();
  render(<App services={services} />);
}

it('restores the recipients and format that were entered before leaving', async () => {
  const { services } = await openReport();
  await fill({ Recipients: 'owner@example.com, safety@example.com' });
  await press('Word', 'tab');

  restartApp(services);

  await expectText('owner@example.com');
  await expectText('safety@example.com');
  expect(screen.getByRole('tab', { name: 'Word' })).toBeSelected();
});

it("replaces the contact's previous address in restored recipients", async () => {
  const { services, server, inspection } = await openReport();
  await fill({ Recipients: 'owner@example.com' });
  server.store.write(inspection.id, [
    { type: 'inspection', id: inspection.id, correctedContactEmail: 'corrected@example.com' },
  ]);

  restartApp(services);

  await screen.findByLabelText('Remove corrected@example.com');
  await screen.findByLabelText('Remove owner@example.com');
  expect(screen.queryByLabelText(`Remove ${inspection.contactEmail}`)).toBeNull();
});

it('replaces a restored template that the plan no longer includes', async () => {
  const { services, server } = await openReport();
  await press('Summary', 'radio');
  await fill({ Recipients: 'owner@example.com' });
  server.company.plan = 'free';

  restartApp(services);

  await screen.findByLabelText('Remove owner@example.com');
  await screen.findByRole('radio', { name: 'Standard', checked: true });
});

it('does not restore the recipients of a report that has been sent', async () => {
  const { services } = await openReport();
  await fill({ Recipients: 'owner@example.com' });
  await press('Submit');
  await expectText('Emailed to 2 recipients.');

  restartApp(services);
  await press('Send again');

  await screen.findByLabelText('Recipients');
  expect(screen.queryByLabelText('Remove owner@example.com')).toBeNull();
});

it('previews, prints, shares and queues a report offline, and sends it on reconnecting', async () => {
  const { network, printing } = await openReport();
  network.setConnected(false);
  const { source, onShouldStartLoadWithRequest } = await openPreview();
  expect(source.html).toContain('Dear Sample Contact,');
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/rule' })).toBe(false);
  expect(openLink).toHaveBeenCalledWith('https://example.com/rule');

  await press('Print');
  await press('Share');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ bytes: PDF })),
  );
  expect(printing.print).toHaveBeenCalledWith(source.html);

  await press('Submit');
  await expectText('Not sent yet');
  network.setConnected(true);
  await expectText('Report submitted');
});

it('lets a free user with no previews left submit all the same', async () => {
  const refuse = () => {
    throw new Problem('limit_reached', { counter: 'previews' });
  };
  await openReport({
    company: { plan: 'free' },
    routes: { 'POST /inspections/{id}/previews': refuse },
  });
  await press('Preview');
  await expectText('Limit reached');
  expect(screen.queryByLabelText('Safety inspection report')).toBeNull();

  await press('Submit');
  await expectText('Report submitted');
});

it('keeps a free user from sharing a report before it is submitted', async () => {
  const { printing, stored } = await openReport({ company: { plan: 'free' } });
  await openPreview();
  await press('Share');
  await expectText(/needs the trial or the full plan/);
  expect(printing.toPdf).not.toHaveBeenCalled();
  expect(stored().previewCount).toBe(1);
});
