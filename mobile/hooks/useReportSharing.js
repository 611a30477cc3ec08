import { useMutation } from '@tanstack/react-query';
import { Problem } from '@toeboard/core/problems.js';
import { REPORT_FORMATS, reportFileName } from '@toeboard/core/reports/formats.js';
import { showPaywall } from '../services/paywall.js';
import { shareFile } from '../services/sharing';
import { showErrorToast } from '../services/toast.js';
import { useCurrentPlan } from './useCurrentPlan.js';
import { useServices } from './useServices.js';

function useExport(inspection, work) {
  const isAllowed = useCurrentPlan() !== 'free' || Boolean(inspection.submittedAt);
  const message = 'Sharing a report before it is submitted needs the trial or the full plan.';
  return useMutation({
    mutationFn: async (document) => {
      if (isAllowed || (await showPaywall(new Problem('plan_required', { message })))) {
        await work(document);
      }
    },
    onError: (error) => showErrorToast(error),
  });
}

/** Mutations that take a `{ report, html }` and need no connection. A browser has no `share`. */
export function useReportSharing(inspection) {
  const { printing } = useServices();
  const print = useExport(inspection, ({ html }) => printing.print(html));
  const share = useExport(inspection, async ({ report, html }) =>
    shareFile({
      name: reportFileName(report, 'pdf'),
      mimeType: REPORT_FORMATS.pdf.mimeType,
      bytes: await printing.toPdf(html),
    }),
  );
  return { print, share: printing.toPdf && share };
}
