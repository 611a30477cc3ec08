import { useWatch } from 'react-hook-form';
import { useSampleCover } from '../../hooks/useBranding.js';
import { DocumentView } from '../report/DocumentView';
import { QueryState } from '../ui/QueryState.js';

export function CoverPreview({ control }) {
  const query = useSampleCover(useWatch({ control }));
  return (
    <QueryState query={query}>
      {({ html }) => <DocumentView title="Sample cover" html={html} />}
    </QueryState>
  );
}
