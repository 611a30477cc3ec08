import { partyNameOf } from '../../utils/actionOwners.js';
import { Field } from '../form/Field.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

const MOST_SHOWN = 4;

/** Parties that have had actions at the site, each chosen in one tap. */
export function PartyChips({ label, parties, onChoose }) {
  if (parties.length === 0) return null;
  return (
    <Field label={label}>
      <ChipRow wrap aria-label={label}>
        {parties.slice(0, MOST_SHOWN).map((party) => (
          <Chip
            key={partyNameOf(party)}
            icon="time-outline"
            label={partyNameOf(party)}
            onPress={() => onChoose(party)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
