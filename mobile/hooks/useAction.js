import { useQuery } from '@tanstack/react-query';
import { withFindings } from '@toeboard/core/actions/withFindings.js';
import { useMemo } from 'react';
import { nullIfNotFound } from '../api/errors.js';
import { findRows } from '../database/records.js';
import { useInspection } from './useInspection.js';
import { useWorkspace } from './useWorkspace.js';

async function findInspectionId({ api, db }, id) {
  const row =
    (await db.read((sql) => findRows(sql, [id]))).get(id) ??
    (await api.get(`/actions/${encodeURIComponent(id)}`).catch(nullIfNotFound));
  return row?.inspectionId ?? null;
}

function actionIn({ content, checklist }, id) {
  const action = withFindings(content, checklist.items).find((one) => one.id === id);
  return action ? { action, content } : null;
}

/**
 * A query for `{ action, content }`: the action with its finding and events, and its inspection.
 * Null if it is deleted or unknown. An older one is fetched and kept.
 */
export function useAction(id) {
  const workspace = useWorkspace();
  const inspectionId = useQuery({
    queryKey: ['inspectionOfAction', id],
    queryFn: () => findInspectionId(workspace, id),
  });
  const inspection = useInspection(inspectionId.data);
  const { data: view, error, refetch } = inspectionId.data ? inspection : inspectionId;
  return { data: useMemo(() => view && actionIn(view, id), [view, id]), error, refetch };
}
