import { ScheduleForm } from '../../components/schedules/ScheduleForm.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { useSchedules } from '../../hooks/useSchedules.js';

const TITLE = 'Edit schedule';

export function ScheduleScreen({ route }) {
  const { data, error, refetch } = useSchedules();
  const schedule = data && (data.find(({ id }) => id === route.params.scheduleId) ?? null);
  if (schedule) return <ScheduleForm key={schedule.id} title={TITLE} schedule={schedule} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={{ data: schedule, error, refetch }} />
    </Screen>
  );
}
