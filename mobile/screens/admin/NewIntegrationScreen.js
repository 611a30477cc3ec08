import { projectSchema, PROVIDERS } from '@toeboard/core/integrations/schemas.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../components/form/ChoiceField.js';
import { FormFooter } from '../../components/form/FormFooter.js';
import { RadioField } from '../../components/form/RadioField.js';
import { TextField } from '../../components/form/TextField.js';
import { announceTest } from '../../components/integrations/announceTest.js';
import { coverageOptions } from '../../components/integrations/coverage.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useConnect } from '../../hooks/useIntegrations.js';
import { useLastVisits } from '../../hooks/useLastVisits.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { optionsOf } from '../../utils/optionsOf.js';

const CHOOSE_COVERAGE = 'Choose a site or group';
const formSchema = projectSchema.and(z.object({ coverage: z.string(CHOOSE_COVERAGE) }));
const BLANK = { projectRef: '', coverage: null, provider: 'project_email', address: '' };

const ADDRESS_FIELDS = {
  project_email: {
    kind: 'email',
    label: 'Project’s email address',
    hint: 'The inbound address that your platform gives this project. Each submitted report is mailed there.',
  },
  webhook: {
    kind: 'url',
    label: 'Webhook address',
    hint: 'A public https address. It gets a signed event with a link to each submitted report.',
  },
};

export function NewIntegrationScreen({ navigation }) {
  const { data: sites = [] } = useLastVisits();
  const options = coverageOptions(sites, useAccount().groups);
  const connecting = useConnect();
  const form = useZodForm(formSchema, BLANK);
  const provider = useWatch({ control: form.control, name: 'provider' });
  const leave = useLeaveGuard(form.formState.isDirty);

  const connect = form.submit(async ({ coverage, ...project }) => {
    const { fields } = options.find(({ value }) => value === coverage);
    announceTest(await connecting.mutateAsync({ ...project, ...fields }));
    leave(() => navigation.popTo(ROUTES.integrations));
  });

  return (
    <Screen
      title="Connect a project"
      footer={
        <FormFooter control={form.control}>
          <Button
            grow
            title="Connect and send a test"
            loading={form.formState.isSubmitting}
            onPress={connect}
          />
        </FormFooter>
      }
    >
      <TextField
        control={form.control}
        name="projectRef"
        label="Project"
        hint="Its name or number on your project platform."
      />
      <ChoiceField
        control={form.control}
        name="coverage"
        label="Gets the reports of"
        prompt={CHOOSE_COVERAGE}
        hint="No other reports go to it. A site is listed once it has an inspection."
        options={options}
      />
      <RadioField
        control={form.control}
        name="provider"
        label="Connect by"
        options={optionsOf(PROVIDERS)}
      />
      <TextField
        control={form.control}
        name="address"
        autoComplete="off"
        onSubmitEditing={connect}
        {...ADDRESS_FIELDS[provider]}
      />
    </Screen>
  );
}
