import { useQuery } from '@tanstack/react-query';
import { MARK_URL } from '@toeboard/core/brand/mark.js';
import { MARK_IMAGE } from '@toeboard/core/reports/branding.js';
import { reportHtml } from '@toeboard/core/reports/html/report.js';
import { buildReport, imagesOf } from '@toeboard/core/reports/model.js';
import { useMemo, useState } from 'react';
import { isOutOfReach } from '../api/errors.js';
import { useAccount } from './useAccount.js';
import { useCurrentPlan } from './useCurrentPlan.js';
import { useGate } from './useGate.js';
import { usePhotos } from './usePhotos.js';
import { usePreviousVisit } from './usePreviousVisit.js';
import { useServices } from './useServices.js';
import { useWorkspace } from './useWorkspace.js';

const WHILE_OPEN = { staleTime: Infinity, gcTime: 0 };

/** Tells the server of this opening, once however often the report is drawn again. */
function usePreviewCount(inspectionId) {
  const { allowance, api, events } = useWorkspace();
  const { askServer } = useGate();
  const [id] = useState(useServices().newId);
  return useQuery({
    queryKey: ['preview', id],
    async queryFn() {
      const count = await askServer(() =>
        api.post(`/inspections/${inspectionId}/previews`, { id }),
      );
      if (allowance.isFree()) events.emit('counted');
      return count;
    },
    ...WHILE_OPEN,
  });
}

/** By name, the address of each image. One that a colleague has not uploaded yet has none. */
function useImageUrls(report) {
  const photos = usePhotos();
  const { printing } = useServices();
  const names = imagesOf(report);

  async function urlOf(name) {
    if (name === MARK_IMAGE) return MARK_URL;
    try {
      const uri = await photos.uriOf(name, { small: true });
      return await printing.embed(uri, { isLogo: name === report.branding.logo });
    } catch (error) {
      if (isOutOfReach(error) || error.code === 'not_found') return null;
      throw error;
    }
  }

  // One at a time, since each is decoded whole to be made smaller.
  async function findUrls() {
    const urls = {};
    for (const name of names) urls[name] = await urlOf(name);
    return urls;
  }

  return useQuery({ queryKey: ['reportImages', names], queryFn: findUrls, ...WHILE_OPEN });
}

/** A query for `{ report, html }`, with the images that the device has or can fetch. */
export function useRenderedReport(report) {
  const { data: urls, error, refetch } = useImageUrls(report);
  const data = useMemo(
    () => urls && { report, html: reportHtml(report, (name) => urls[name]) },
    [report, urls],
  );
  return { data, error, refetch };
}

/**
 * A query for `{ report, html }`, made from what is on the device. Each use counts as one preview,
 * and only the free plan waits for the server to allow it.
 */
export function useReportDocument({ content, checklist }, template) {
  const { company, people } = useAccount();
  const plan = useCurrentPlan();
  const count = usePreviewCount(content.inspection.id);
  const visit = usePreviousVisit(content.inspection);
  const previousVisit = visit.data;
  const report = useMemo(
    () => buildReport({ content, checklist, company, plan, previousVisit, people, template }),
    [content, checklist, company, plan, previousVisit, people, template],
  );
  const rendered = useRenderedReport(report);

  const needed = plan === 'free' ? [count, visit, rendered] : [visit, rendered];
  return needed.find((query) => query.data === undefined) ?? rendered;
}
