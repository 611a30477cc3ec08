import { ARCHIVED, THIS_MONTH } from '../../constants/inspectionFilters.js';
import { EmptyState } from '../ui/EmptyState.js';

function describe({ filter, search }) {
  if (search) {
    return {
      icon: 'search',
      title: 'No matching inspections',
      message: 'Check the spelling, or look under another status.',
    };
  }
  if (filter === ARCHIVED) {
    return {
      icon: 'archive-outline',
      title: 'Nothing archived',
      message: 'Archive a submitted inspection from its menu to keep this list short.',
    };
  }
  if (filter) {
    return {
      icon: 'filter',
      title: `No inspections ${filter === THIS_MONTH ? 'this month' : 'with this status'}`,
      message: 'Choose All to see the others.',
    };
  }
  return {
    icon: 'clipboard-outline',
    title: 'No inspections yet',
    message: 'Tap New inspection, pick a checklist and walk the site. The report writes itself.',
  };
}

export function NoInspections(narrowing) {
  return <EmptyState {...describe(narrowing)} />;
}
