import { screen } from '@testing-library/react-native';
import { Problem } from '@toeboard/core/problems.js';
import { aChecklist } from '@toeboard/core/test/support/records.js';
import { getDocumentAsync } from 'expo-document-picker';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('an admin finds a checklist by its sector, reads it and retires it', async () => {
  const own = aChecklist([4], { title: 'Yard walk', sector: 'Ports', isCustom: true });
  const server = createMemoryServer({ checklists: [aChecklist(), own] });
  server.routes['DELETE /checklists/{id}'] = ({ params }) => {
    expect(params.id).toBe(server.checklists.pop().id);
  };
  await openApp({ server, path: 'admin/checklists' });

  await expectText('Edges');
  await fill({ 'Search by title or sector': 'ports' });
  await press(/Yard walk/);
  await expectText('Weight 4');

  await press('Retire');
  await press('Retire checklist');
  await expectText('No checklists match');
});

test('a refused file shows every bad row, and what was typed stays', async () => {
  const rows = Array.from({ length: 101 }, (_, index) => ({
    row: index + 2,
    message: 'No weight.',
  }));
  const server = createMemoryServer();
  server.routes['POST /checklists'] = () => {
    throw new Problem('invalid_checklist', { rows });
  };
  const mimeType = 'text/comma-separated-values';
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'yard.csv', uri: 'file:///yard.csv', mimeType }],
  });
  await openApp({ server, path: 'admin/checklists/upload' });

  await fill({ Title: 'Yard walk' });
  await press('Import');
  await expectText('Choose a CSV file');

  await press(/CSV file/);
  await expectText('yard.csv');
  expect(getDocumentAsync.mock.lastCall[0].type).toContain(mimeType);
  await press('Import');
  await press('Show more rows');
  await expectText('Row 102: No weight.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Yard walk');
});
