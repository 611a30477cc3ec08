import { email } from '@toeboard/core/fields.js';
import { union, without } from 'es-toolkit';
import { useState } from 'react';
import { KEYBOARDS } from '../../constants/keyboards.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { IconButton } from '../ui/IconButton.js';
import { FormField } from './FormField.js';
import { Input } from './Input.js';

const SEPARATORS = /[\s,;]+/;
const ADDRESS = email();

// What is still being typed is the list's last entry, so it counts without first being added.
function EmailList({ label, invalid, value, onChange, ref }) {
  const [typed, setTyped] = useState('');
  const draft = value.at(-1) === typed ? typed : '';
  const added = draft ? value.slice(0, -1) : value;

  function update(addresses, nextDraft) {
    setTyped(nextDraft);
    onChange([...addresses, nextDraft].filter(Boolean));
  }

  function type(text) {
    const parts = text.split(SEPARATORS);
    update(union(added, parts.slice(0, -1)), parts.at(-1));
  }

  const addDraft = () => update(union(added, [draft]), '');

  return (
    <>
      <ChipRow wrap>
        {added.map((address) => (
          <Chip
            key={address}
            label={address}
            aria-label={`Remove ${address}`}
            icon={!ADDRESS.safeParse(address).success && 'alert-circle'}
            endIcon="close"
            onPress={() => update(without(added, address), draft)}
          />
        ))}
      </ChipRow>
      <Input
        {...KEYBOARDS.email}
        ref={ref}
        aria-label={label}
        placeholder={added.length > 0 ? 'Add another address' : 'name@company.com'}
        invalid={invalid}
        value={draft}
        onChangeText={type}
        onSubmitEditing={addDraft}
        submitBehavior="submit"
        blurOnSubmit={false}
        button={
          draft !== '' && (
            <IconButton icon="add-circle" label="Add address" color="primary" onPress={addDraft} />
          )
        }
      />
    </>
  );
}

export function EmailListField(props) {
  return (
    <FormField {...props}>
      {(field, invalid) => <EmailList {...field} label={props.label} invalid={invalid} />}
    </FormField>
  );
}
