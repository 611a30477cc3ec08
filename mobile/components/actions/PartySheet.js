import { partySchema } from '@toeboard/core/actions/schemas.js';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useDetailForm } from '../../hooks/useDetailForm.js';
import { partyNameOf } from '../../utils/actionOwners.js';
import { matchesSearch } from '../../utils/matchesSearch.js';
import { FormSheet } from '../form/FormSheet.js';
import { TextField } from '../form/TextField.js';
import { PartyChips } from './PartyChips.js';

export function PartySheet({ action: { responsibleParty, responsibleEmail }, parties, ...sheet }) {
  const form = useDetailForm(partySchema, { responsibleParty, responsibleEmail }, sheet);
  const typed = useWatch({ control: form.control, name: 'responsibleParty' });
  const isOffered = (party) =>
    typed === responsibleParty
      ? !isEqual(party, { responsibleParty, responsibleEmail })
      : matchesSearch(typed, partyNameOf(party));

  return (
    <FormSheet title="Responsible party" form={form} onSave={form.save} onClose={sheet.onClose}>
      <TextField
        control={form.control}
        name="responsibleParty"
        label="Company or person"
        autoCapitalize="words"
      />
      <PartyChips
        label="Earlier at this site"
        parties={parties.filter(isOffered)}
        onChoose={form.choose}
      />
      <TextField
        control={form.control}
        name="responsibleEmail"
        label="Email"
        kind="email"
        autoComplete="off"
        hint="Once the report is submitted, they are emailed a link to report the fix. They need no account."
        onSubmitEditing={form.save}
      />
    </FormSheet>
  );
}
