import { companySchema } from '@toeboard/core/accounts/schemas.js';
import { useMemo } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField.js';
import { FormFooter } from '../../components/form/FormFooter.js';
import { TextField } from '../../components/form/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useSaveCompany } from '../../hooks/useCompany.js';
import { useSettingsForm } from '../../hooks/useSettingsForm.js';
import { showToast } from '../../services/toast.js';
import { timeZoneOptions } from '../../utils/timeZones.js';

export function CompanyScreen() {
  const { name, timeZone } = useAccount().company;
  const saveCompany = useSaveCompany();
  const zones = useMemo(() => timeZoneOptions(timeZone), [timeZone]);
  const { form, save } = useSettingsForm(companySchema, { name, timeZone }, async (values) => {
    await saveCompany.mutateAsync(values);
    showToast('Company settings saved');
  });

  return (
    <Screen
      title="Company settings"
      footer={
        <FormFooter control={form.control}>
          <Button grow title="Save" loading={form.formState.isSubmitting} onPress={save} />
        </FormFooter>
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Company name"
        hint="Shown on reports and in emails."
        kind="name"
        onSubmitEditing={save}
      />
      <ChoiceField
        control={form.control}
        name="timeZone"
        label="Time zone"
        prompt="Choose a time zone"
        hint="Sets the dates on reports, when an action becomes overdue, and when reminders and scheduled reports go out."
        options={zones}
      />
    </Screen>
  );
}
