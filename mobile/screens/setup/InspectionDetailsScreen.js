import { isFinished } from '@toeboard/core/inspections/status.js';
import { pick } from 'es-toolkit';
import { LocationFields } from '../../components/setup/LocationFields.js';
import { SiteFields } from '../../components/setup/SiteFields.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Notice } from '../../components/ui/Notice.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ValueRow } from '../../components/ui/ValueRow.js';
import { useGps } from '../../hooks/useGps.js';
import { useInspection } from '../../hooks/useInspection.js';
import { useLateGeotag } from '../../hooks/useLateGeotag.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useOwnGroups } from '../../hooks/useOwnGroups.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { formatCoordinate, positionFromFix, positionFromForm } from '../../utils/coordinates.js';
import { goBack } from '../../utils/goBack.js';
import { setupSchema, SITE_FIELDS } from '../../utils/setupForm.js';

const TITLE = 'Inspection details';

function DetailsForm({ content: { inspection, signatures }, checklist, onDone }) {
  const records = useRecords();
  const group = useOwnGroups().find(({ id }) => id === inspection.groupId);
  const form = useZodForm(setupSchema, {
    ...inspection,
    lat: formatCoordinate(inspection.lat),
    lng: formatCoordinate(inspection.lng),
  });
  const { control, formState } = form;
  const gps = useGps(form);
  const leave = useLeaveGuard(formState.isDirty);
  const geotag = useLateGeotag();
  const { type, id } = inspection;

  const save = form.submit(async (values) => {
    const position = positionFromForm(values, [gps.fix && positionFromFix(gps.fix), inspection]);
    if (!(await records.save({ type, id, ...pick(values, SITE_FIELDS), ...position }))) return;
    gps.whenLate((fix) => geotag(id, fix));
    leave(onDone);
  });

  return (
    <Screen
      title={TITLE}
      footer={<Button grow title="Save" loading={formState.isSubmitting} onPress={save} />}
    >
      {signatures.length > 0 && (
        <Notice message="A change to the site, client or location needs new signatures." />
      )}
      <SiteFields form={form} />
      <LocationFields control={control} gps={gps} />
      <Card>
        <ValueRow label="Checklist" value={checklist.title} />
        {group && <ValueRow label="Group" value={group.name} />}
      </Card>
    </Screen>
  );
}

export function InspectionDetailsScreen({ route, navigation }) {
  const query = useInspection(route.params.inspectionId);
  if (query.data && !isFinished(query.data.summary)) {
    return <DetailsForm {...query.data} onDone={() => goBack(navigation)} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryState query={query}>
        {({ summary }) => (
          <EmptyState
            icon="lock-closed-outline"
            title={`This inspection is ${summary.status}`}
            message={
              summary.status === 'submitted'
                ? 'Its details can no longer be changed.'
                : 'Reopen it to change its details.'
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
