import { contactAddressOf } from '@toeboard/core/inspections/contact.js';
import { countBy, pick } from 'es-toolkit';
import { useState } from 'react';
import { useGps } from '../../hooks/useGps.js';
import { useLastVisits } from '../../hooks/useLastVisits.js';
import { useLateGeotag } from '../../hooks/useLateGeotag.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useCreateInspection } from '../../hooks/useNewInspection.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { positionFromFix, positionFromForm } from '../../utils/coordinates.js';
import { setupSchema, SITE_FIELDS } from '../../utils/setupForm.js';
import { FormFooter } from '../form/FormFooter.js';
import { PickerField } from '../form/PickerField.js';
import { FreeLeft } from '../plan/FreeLeft.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Screen } from '../ui/Screen.js';
import { Stack } from '../ui/Stack.js';
import { ChecklistField } from './ChecklistField.js';
import { LocationFields } from './LocationFields.js';
import { SiteFields } from './SiteFields.js';
import { Suggestions } from './Suggestions.js';

const BLANK = { siteName: '', client: '', contactName: '', contactEmail: '', lat: '', lng: '' };

const onlyId = (choices) => (choices.length === 1 ? choices[0].id : null);

/**
 * @param {object} props
 * @param {object} [props.repeated] The inspection to copy, with its checklist's `seriesId`.
 */
export function NewInspectionForm({ title, checklists, groups, repeated, onCreated }) {
  // Since that visit its checklist may have a newer version, and the user other groups.
  const setupOf = (visit = {}) => ({
    ...pick(visit, SITE_FIELDS),
    contactEmail: contactAddressOf(visit) ?? '',
    checklistId:
      checklists.find(({ seriesId }) => seriesId === visit.seriesId)?.id ?? onlyId(checklists),
    groupId: groups.find(({ id }) => id === visit.groupId)?.id ?? onlyId(groups),
  });

  const create = useCreateInspection();
  const geotag = useLateGeotag();
  const sites = useLastVisits().data ?? [];
  const form = useZodForm(setupSchema, { ...BLANK, ...setupOf(repeated) });
  const gps = useGps(form, { atOnce: true });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [isKnownSite, setIsKnownSite] = useState(Boolean(repeated));
  const { control } = form;
  const namesakes = countBy(sites, ({ siteName }) => siteName);

  const fill = (name, value) =>
    form.setValue(name, value, { shouldValidate: form.formState.isSubmitted });

  function takeSite(site) {
    for (const [name, value] of Object.entries(setupOf(site))) fill(name, value);
    setIsKnownSite(true);
  }

  function takeClient(site) {
    const { siteName, client, ...usual } = setupOf(site);
    fill('client', client);
    for (const [name, value] of Object.entries(usual)) if (!form.getValues(name)) fill(name, value);
  }

  const start = form.submit(async (values) => {
    const position = positionFromForm(values, [gps.fix && positionFromFix(gps.fix)]);
    const id = await create({
      ...pick(values, [...SITE_FIELDS, 'checklistId', 'groupId']),
      ...position,
    });
    if (!id) return;
    gps.whenLate((fix) => geotag(id, fix));
    leave(() => onCreated(id));
  });

  return (
    <Screen
      title={title}
      footer={
        <FormFooter control={control}>
          <Button
            grow
            title="Start inspection"
            loading={form.formState.isSubmitting}
            onPress={start}
          />
        </FormFooter>
      }
    >
      <FreeLeft counter="inspections" />
      <SiteFields
        form={form}
        underSite={
          <Suggestions
            control={control}
            field="siteName"
            label="Recent sites"
            sites={sites}
            labelOf={({ siteName, client }) =>
              namesakes[siteName] > 1 && client ? `${siteName} · ${client}` : siteName
            }
            onChoose={takeSite}
          />
        }
        underClient={
          !isKnownSite && (
            <Suggestions
              control={control}
              field="client"
              label="Recently served"
              sites={sites}
              labelOf={({ client }) => client}
              onChoose={takeClient}
            />
          )
        }
      />
      <Card>
        <Stack>
          <ChecklistField control={control} checklists={checklists} />
          <PickerField
            control={control}
            name="groupId"
            label="Group"
            hint="Its members can see and edit this inspection"
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </Stack>
      </Card>
      <LocationFields control={control} gps={gps} />
    </Screen>
  );
}
