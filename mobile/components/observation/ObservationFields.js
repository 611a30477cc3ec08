import { BOUNDS } from '@toeboard/core/bounds.js';
import { SEVERITIES } from '@toeboard/core/inspections/severity.js';
import { counted } from '@toeboard/core/words.js';
import { knock } from '../../services/haptics.js';
import { Field } from '../form/Field.js';
import { Input } from '../form/Input.js';
import { ChoiceButtons } from '../run/ChoiceButtons.js';
import { FactorChips } from './FactorChips.js';

const LEVELS = SEVERITIES.map(({ level, label, tone }) => ({ value: level, label, tone }));
const FULL = `This field is full. It holds ${counted(BOUNDS.noteLength, 'character')}.`;

function Paragraphs({ label, ...input }) {
  return (
    <Field label={label} error={input.value.length >= BOUNDS.noteLength && FULL}>
      <Input multiline aria-label={label} maxLength={BOUNDS.noteLength} {...input} />
    </Field>
  );
}

export function ObservationFields({ values, onChange }) {
  function rate(severity) {
    knock();
    onChange({ severity });
  }

  return (
    <>
      <Field label="Severity">
        <ChoiceButtons
          gap="xs"
          label="Severity"
          options={LEVELS}
          value={values.severity}
          onChoose={rate}
        />
      </Field>
      <Paragraphs
        label="Notes"
        placeholder="What did you see, and where?"
        value={values.notes}
        onChangeText={(notes) => onChange({ notes })}
      />
      <FactorChips
        value={values.contributingFactors}
        onChange={(contributingFactors) => onChange({ contributingFactors })}
      />
      <Paragraphs
        label="Recommendation"
        placeholder="What should be done about it?"
        value={values.recommendation}
        onChangeText={(recommendation) => onChange({ recommendation })}
      />
    </>
  );
}
