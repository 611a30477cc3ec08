import { TextField } from '../form/TextField.js';
import { Card } from '../ui/Card.js';
import { Stack } from '../ui/Stack.js';

/** `underSite` and `underClient` are places for suggestions. */
export function SiteFields({ form: { control, leadsTo }, underSite, underClient }) {
  // Autofill would offer the inspector's own name and address here.
  const shared = { control, kind: 'name', autoComplete: 'off' };
  return (
    <Card>
      <Stack>
        <TextField {...shared} name="siteName" label="Site name" {...leadsTo('client')} />
        {underSite}
        <TextField {...shared} name="client" label="Client" {...leadsTo('contactName')} />
        {underClient}
        <TextField
          {...shared}
          name="contactName"
          label="Site contact name"
          {...leadsTo('contactEmail')}
        />
        <TextField
          {...shared}
          name="contactEmail"
          label="Site contact email"
          hint="For their copy of the report"
          kind="email"
        />
      </Stack>
    </Card>
  );
}
