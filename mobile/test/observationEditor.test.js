import { screen } from '@testing-library/react-native';
import { anInspection } from '@toeboard/core/test/support/records.js';
import { expectText, fill, press } from './support/openApp.js';
import { answer, openInspection } from './support/walk.js';

async function expectFreshEditor() {
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Recommendation')).toHaveDisplayValue('Install a guardrail.');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
}

test("an observation is saved as it is typed, with its item's recommendation", async () => {
  const { items, expectStored } = await openInspection();
  await answer(items[0], 'Deficient');

  await fill({ Notes: 'Rail missing <6 ft & rising> ' });
  await press('3 Serious', 'radio');
  await press('Training', 'checkbox');
  await press('More…');
  await fill({ 'Another factor': 'Night shift' });
  await press('Add factor');

  await expectText('Saved');
  await expectStored({
    observations: [
      {
        itemId: items[0].id,
        notes: 'Rail missing <6 ft & rising>',
        severity: 3,
        contributingFactors: ['Training', 'Night shift'],
        recommendation: 'Install a guardrail.',
      },
    ],
  });
  expect(screen.getByLabelText('Notes').props.value).toBe('Rail missing <6 ft & rising> ');
});

test('nothing is carried over to another item, or to another inspection', async () => {
  const { items } = await openInspection({
    records: ({ groupId, checklistId }) => [
      anInspection({ groupId, checklistId, siteName: 'North Yard' }),
    ],
  });
  await answer(items[0], 'Deficient');
  await fill({ Notes: 'First finding', Recommendation: 'Rope it off.' });
  await press('4 Critical', 'radio');
  await press('Training', 'checkbox');
  await press('Done');

  await answer(items[1], 'Deficient');
  await expectFreshEditor();
  await press('Done');

  await screen.findByText('Finish');
  await press('Go back');
  await press(/^North Yard/);
  await answer(items[0], 'Deficient');
  await expectFreshEditor();
});

test('an observation left empty leaves nothing behind', async () => {
  const { expectStored } = await openInspection();

  await press('Add observation');
  await fill({ Notes: 'Wrong site' });
  await expectStored({ observations: [{ notes: 'Wrong site' }] });
  await fill({ Notes: ' ' });
  await press('Go back');

  await expectStored({ inspection: { status: 'draft' }, observations: [] });
});

test('Delete asks first, and leaves the item deficient', async () => {
  const { items, expectStored } = await openInspection();
  await answer(items[0], 'Deficient');
  await fill({ Notes: 'Rail missing' });
  await expectStored({ observations: [{ notes: 'Rail missing' }] });

  await press('Delete');
  await press('Delete observation');

  await expectText('Describe the finding');
  await expectStored({ responses: [{ result: 'deficient' }], observations: [] });
});

test('when the storage is full nothing claims to be saved, and the note is kept', async () => {
  const { services, expectStored } = await openInspection();
  await press('Add observation');
  await screen.findByLabelText('Notes');

  services.sqlite.failWrites((text) => text.includes('INSERT'));
  await fill({ Notes: 'Gate left open.' });
  await expectText('Not saved');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate left open.');
  await press('Done');
  await press('Keep editing');

  services.sqlite.failWrites(null);
  await press('Save again');
  await expectText('Saved');
  await expectStored({ observations: [{ notes: 'Gate left open.' }] });
});
