import { observationSchema } from '@toeboard/core/records/schemas.js';
import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { COMMON_FACTORS, MORE_FACTORS } from '../../constants/factors.js';
import { Field } from '../form/Field.js';
import { Input } from '../form/Input.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { IconButton } from '../ui/IconButton.js';

const LABEL = 'Contributing factors';

/** The common factors, with the rest and the inspector's own words behind "More…". */
export function FactorChips({ value, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  const [own, setOwn] = useState('');
  const [error, setError] = useState();
  const offered = union(showsAll ? [...COMMON_FACTORS, ...MORE_FACTORS] : COMMON_FACTORS, value);

  function choose(factors) {
    const parsed = observationSchema.shape.contributingFactors.safeParse(factors);
    setError(parsed.error?.issues[0].message);
    if (parsed.success) onChange(parsed.data);
    return parsed.success;
  }

  function addOwn() {
    if (own.trim() && choose(union(value, [own.trim()]))) setOwn('');
  }

  return (
    <Field label={LABEL} error={error}>
      <ChipRow wrap aria-label={LABEL}>
        {offered.map((factor) => (
          <Chip
            key={factor}
            role="checkbox"
            label={factor}
            selected={value.includes(factor)}
            onPress={() => choose(xor(value, [factor]))}
          />
        ))}
        {!showsAll && <Chip label="More…" onPress={() => setShowsAll(true)} />}
      </ChipRow>
      {showsAll && (
        <Input
          aria-label="Another factor"
          placeholder="Another factor"
          value={own}
          invalid={Boolean(error)}
          onChangeText={setOwn}
          onSubmitEditing={addOwn}
          onBlur={addOwn}
          button={<IconButton icon="add" label="Add factor" color="primary" onPress={addOwn} />}
        />
      )}
    </Field>
  );
}
