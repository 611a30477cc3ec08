import { counted } from '@toeboard/core/words.js';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { ChoiceField } from '../form/ChoiceField.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

const toOption = ({ id, title, sector, itemCount, isCustom }) => ({
  value: id,
  label: title,
  subtitle: compact([isCustom && 'Your own', sector, counted(itemCount, 'item')]).join(' · '),
});

export function ChecklistField({ control, checklists }) {
  const [sector, setSector] = useState(null);
  const sectors = uniq(compact(checklists.map((checklist) => checklist.sector))).sort();
  const inSector = checklists.filter((checklist) => !sector || checklist.sector === sector);

  return (
    <ChoiceField
      searchable
      control={control}
      name="checklistId"
      label="Checklist"
      prompt="Choose a checklist"
      options={checklists.map(toOption)}
      shown={inSector.map(toOption)}
    >
      <ChipRow aria-label="Sector">
        {[null, ...sectors].map((one) => (
          <Chip
            key={String(one)}
            label={one ?? 'All sectors'}
            selected={one === sector}
            onPress={() => setSector(one)}
          />
        ))}
      </ChipRow>
    </ChoiceField>
  );
}
