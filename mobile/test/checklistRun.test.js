import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aChecklist,
  anAction,
  anAnswer,
  anInspection,
  anObservation,
} from '@toeboard/core/test/support/records.js';
import { impactAsync } from 'expo-haptics';
import { expectText, fill, press } from './support/openApp.js';
import { answer, findAnswer, openInspection } from './support/walk.js';

jest.mock('expo-haptics');

function twoSections() {
  const checklist = aChecklist([2, 2, 2, 2]);
  Object.assign(checklist.items[3], { section: 'Ladders', question: 'Is the ladder tied off?' });
  return checklist;
}

const expectGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

test('the score follows each answer, with an item at the worst of its severities', async () => {
  const { items } = await openInspection();
  await screen.findByLabelText('Score —');

  await answer(items[0], 'Compliant');
  await answer(items[2], 'N/A');
  await screen.findByLabelText('Score 100.0');
  expect(impactAsync).toHaveBeenCalledTimes(2);

  await answer(items[1], 'Deficient');
  await press('Done');
  await screen.findByLabelText('Score 50.0');

  await press('Describe the finding');
  await press('4 Critical', 'radio');
  await press('Done');
  await press('Add another');
  await press('1 Low', 'radio');
  await press('Done');
  await screen.findByLabelText('Score 25.0');
  await expectText('3 of 3 answered · 1 critical');
});

test('an observation with no item is listed, but not scored', async () => {
  const { items, expectStored } = await openInspection();
  await answer(items[0], 'Compliant');

  await press('Add observation');
  await press('3 Serious', 'radio');
  await fill({ Notes: 'Gate left open.' });
  await press('Done');

  await expectText('General observations');
  await expectText('Gate left open.');
  await expectStored({ inspection: { score: 100 }, observations: [{ itemId: null, severity: 3 }] });
});

test('changing Deficient to another answer asks before it removes the findings', async () => {
  const { items, expectStored } = await openInspection({
    records(inspection, [item]) {
      const observation = anObservation(inspection, { itemId: item.id });
      return [anAnswer(inspection, item, 'deficient'), observation, anAction(observation)];
    },
  });

  await answer(items[0], 'Compliant');
  await press('Keep as Deficient');
  expect(await findAnswer(items[0], 'Deficient')).toBeChecked();

  await answer(items[0], 'Compliant');
  await press('Change and remove');
  await expectStored({ responses: [{ result: 'compliant' }], observations: [], actions: [] });
});

test('an answer chosen again is taken back, which can be undone', async () => {
  const { items } = await openInspection({
    records: (inspection, [item]) => [anAnswer(inspection, item)],
  });

  await answer(items[0], 'Compliant');
  await expectText('0 of 3 answered · 0 critical');
  await press('Undo');
  await expectText('1 of 3 answered · 0 critical');
});

test('"Mark the rest" keeps to its section, and its Undo spares answers given by hand', async () => {
  const { items } = await openInspection({ checklist: twoSections() });
  await answer(items[0], 'N/A');

  await press('Mark the rest of Fall protection');
  await press('Mark 2 unanswered items Compliant');
  await expectText('2 items marked Compliant');
  await expectText('3 of 4 answered · 0 critical');

  await answer(items[1], 'N/A');
  await press('Undo');
  await expectText('2 of 4 answered · 0 critical');
  expect(await findAnswer(items[1], 'N/A')).toBeChecked();
  expect(await findAnswer(items[2], 'Compliant')).not.toBeChecked();
});

test('"Mark the rest" keeps its section when the list scrolls under the open sheet', async () => {
  const { items } = await openInspection({ checklist: twoSections() });
  await press('Mark the rest of Fall protection');

  const ladderItemRowIndex = 4;
  fireEvent(screen.getByText(items[0].question), 'viewableItemsChanged', {
    viewableItems: [{ index: ladderItemRowIndex }],
  });

  expect(screen.getByLabelText('Ladders. Jump to a section')).toBeOnTheScreen();
  expect(screen.getByText('Mark 3 unanswered items Compliant')).toBeOnTheScreen();
});

test('search and filters narrow the list, and an answered item stays under the thumb', async () => {
  const { items } = await openInspection({
    checklist: twoSections(),
    records: (inspection, [item]) => [anAnswer(inspection, item, 'deficient')],
  });
  await press('Search and filter');

  await press('Unanswered 3');
  await expectGone(items[0].question);
  await answer(items[1], 'Compliant');
  await expectText('Unanswered 2');
  await expectText(items[1].question);

  await press('Deficient 1');
  await expectGone(items[1].question);
  await fill({ 'Search questions and standards': '1926.504' });
  await expectText('No items match');
  await press('All');
  await expectText('Is the ladder tied off?');
  await expectGone(items[0].question);
});

test("a standard that was deficient at the site's last visit is flagged", async () => {
  const { items } = await openInspection({
    records({ groupId, checklistId }, [item]) {
      const startedAt = '2023-12-01T15:00:00.000Z';
      const lastVisit = anInspection({ groupId, checklistId, startedAt, status: 'completed' });
      return [lastVisit, anAnswer(lastVisit, item, 'deficient')];
    },
  });
  await expectText('Deficient last visit');

  for (const item of items.slice(0, 2)) {
    await answer(item, 'Deficient');
    await press('Done');
  }
  expect(await screen.findAllByText('Repeat')).toHaveLength(1);
});
