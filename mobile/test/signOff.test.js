import { screen } from '@testing-library/react-native';
import { sealOf, validSignatures } from '@toeboard/core/inspections/seal.js';
import { anAnswer, anObservation, aSignature } from '@toeboard/core/test/support/records.js';
import { TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { expectText, fill, press } from './support/openApp.js';
import { answer, draw, findAnswer, openInspection } from './support/walk.js';

const PAD = 'Inspector signature pad';
const UPRIGHT = { width: 300, height: 100 };
const TURNED = { width: 600, height: 200 };
const STROKE = [
  [30, 50],
  [150, 25],
];
const COMPLETED = { status: 'completed' };

const validOf = (content) => validSignatures(content.signatures, sealOf(content));

const walked = (inspection, [first, second]) => [
  anAnswer(inspection, first),
  anAnswer(inspection, second, 'deficient'),
  anObservation(inspection, { itemId: second.id }),
];

function signed(inspection, items) {
  const records = walked(inspection, items);
  return [...records, aSignature([inspection, ...records])];
}

const openSignatures = (records) =>
  openInspection({ records, fields: COMPLETED, screenPath: '/signatures' });

test('Finish asks for the missing severities, and says how many items are unanswered', async () => {
  const { expectStored } = await openInspection({
    records: (inspection, [item]) => [anAnswer(inspection, item, 'deficient')],
  });
  await press('Finish');
  await expectText('1 finding needs a severity');
  await expectText('2 items are unanswered');
  expect(screen.queryByText('Finish and sign')).toBeNull();

  await press('Rate the next finding');
  await press('2 Moderate', 'radio');
  await press('Done');
  await press('Finish and sign');

  await expectText('Continue to report');
  await expectStored({
    inspection: { status: 'completed', completedAt: expect.any(String), answeredCount: 1 },
  });
});

test('the contact can read the findings before signing', async () => {
  await openSignatures(walked);

  await expectText('1 serious');
  await press(/No guardrail on the east edge/);

  await expectText('Recommendation: Install a guardrail.');
});

test('the whole signature is kept when the device is turned, or Back is pressed', async () => {
  const { expectStored } = await openSignatures(walked);

  await draw(PAD, UPRIGHT, STROKE, { endsAs: State.CANCELLED });
  await draw(PAD, TURNED, STROKE);
  await press('Back');

  const content = await expectStored({ signatures: [{ svgPath: 'M60 100L300 50M30 50L150 25' }] });
  expect(validOf(content)).toMatchObject({
    inspector: { signerName: 'Sample Admin' },
    contact: null,
  });
});

test('a stray touch is no signature, and a signature needs a name', async () => {
  const { expectStored } = await openSignatures(walked);

  await draw('Site contact signature pad', UPRIGHT, [[30, 50]]);
  await draw(PAD, UPRIGHT, STROKE);
  await expectStored({ signatures: [{ role: 'inspector' }] });

  await fill({ 'Inspector name': ' ' });
  await expectText("Enter the signer's name");
  await press('Continue to report');
  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Inspector name');
});

test('Clear empties a pad, and can be undone', async () => {
  const { expectStored } = await openSignatures(signed);

  await press('Clear inspector signature');
  await expectStored({ signatures: [{ svgPath: '' }] });
  await press('Undo');

  const content = await expectStored({ signatures: [{ svgPath: expect.stringMatching(/^M40/) }] });
  expect(validOf(content).inspector).not.toBeNull();
});

test('a signed inspection is read-only, and says that an edit voids the signatures', async () => {
  const { items, expectStored } = await openInspection({ records: signed, fields: COMPLETED });
  expect(await findAnswer(items[2], 'Compliant')).toBeDisabled();
  await press(/No guardrail on the east edge/);
  await expectText('Recommendation');
  expect(screen.queryByLabelText('Notes')).toBeNull();
  await press('Done');

  await press('Reopen');
  await expectText(/voids the signatures, and it must be signed again/);
  await press('Reopen inspection');
  await expectText('This inspection is signed. Any change voids the signatures.');
  await answer(items[2], 'Compliant');
  await press('Finish');
  await press('Finish and sign');
  await expectText('The inspection changed after this was signed. Please sign again.');

  await fill({ 'Inspector name': 'Another Inspector' });
  const content = await expectStored({ signatures: [{ signerName: 'Another Inspector' }] });
  expect(validOf(content).inspector).toBeNull();
});
