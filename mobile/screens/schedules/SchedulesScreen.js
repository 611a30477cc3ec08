import { ScheduleCard } from '../../components/schedules/ScheduleCard.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useScopeOptions } from '../../hooks/useAnalytics.js';
import { useSchedules } from '../../hooks/useSchedules.js';

export function SchedulesScreen({ navigation }) {
  const query = useSchedules();
  const scopeOptions = useScopeOptions();
  return (
    <Screen
      title="Scheduled reports"
      footer={
        <Button
          grow
          icon="add"
          title="Schedule a report"
          onPress={() => navigation.navigate(ROUTES.newSchedule)}
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={(schedules) => schedules.length === 0}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No scheduled reports"
            message="Have scores, deficiencies and the ranking mailed as a PDF every week or month."
          />
        }
      >
        {(schedules) =>
          schedules.map((schedule) => (
            <ScheduleCard
              key={schedule.id}
              schedule={schedule}
              scopeOptions={scopeOptions}
              onEdit={() => navigation.navigate(ROUTES.schedule, { scheduleId: schedule.id })}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
