import { counted } from '@toeboard/core/words.js';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { FieldButton } from '../form/FieldButton.js';
import { FormField } from '../form/FormField.js';
import { ChoiceSheet } from '../modal/ChoiceSheet.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

const PROMPT = 'Choose a checklist';

const toOption = ({ id, title, sector, itemCount, isCustom }) => ({
  value: id,
  label: title,
  subtitle: compact([isCustom && 'Your own', sector, counted(itemCount, 'item')]).join(' · '),
});

export function ChecklistField({ control, checklists }) {
  const sheet = useDisclosure();
  const [sector, setSector] = useState(null);
  const sectors = uniq(compact(checklists.map((checklist) => checklist.sector))).sort();
  const inSector = checklists.filter((checklist) => !sector || checklist.sector === sector);

  return (
    <FormField control={control} name="checklistId" label="Checklist">
      {({ ref, value, onChange }, invalid) => (
        <>
          <FieldButton
            ref={ref}
            label="Checklist"
            text={checklists.find(({ id }) => id === value)?.title ?? PROMPT}
            invalid={invalid}
            onPress={sheet.open}
          />
          <ChoiceSheet
            searchable
            visible={sheet.visible}
            title={PROMPT}
            options={inSector.map(toOption)}
            value={value}
            onChange={onChange}
            onClose={sheet.close}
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
          </ChoiceSheet>
        </>
      )}
    </FormField>
  );
}
