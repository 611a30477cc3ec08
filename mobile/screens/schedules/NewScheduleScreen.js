import { ScheduleForm } from '../../components/schedules/ScheduleForm.js';

export function NewScheduleScreen() {
  return <ScheduleForm title="Schedule a report" />;
}
