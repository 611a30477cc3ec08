import { dueBadgeOf, isOverdue } from '@toeboard/core/actions/dueDates.js';
import { Badge } from '../ui/Badge.js';

export function DueBadge({ action, calendar }) {
  const icon = isOverdue(action, calendar.today) ? 'time-outline' : undefined;
  return <Badge {...dueBadgeOf(action, calendar)} icon={icon} />;
}
