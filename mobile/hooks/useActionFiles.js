import { useMutation } from '@tanstack/react-query';
import { REPORT_FORMATS, reportFileName } from '@toeboard/core/reports/formats.js';
import { shareFile } from '../services/sharing';
import { useToday } from './useClock.js';
import { useWorkspace } from './useWorkspace.js';

/** The server makes these files, so the device's own work is sent first. */
function useServerFile({ path, params, ...file }) {
  const { api, sync } = useWorkspace();
  return useMutation({
    async mutationFn() {
      await sync.now();
      await shareFile({ ...file, bytes: await api.download(path, params) });
    },
  });
}

export const useActionsCsv = (filter) =>
  useServerFile({
    path: '/actions.csv',
    params: filter,
    name: `corrective-actions-${useToday()}.csv`,
    mimeType: 'text/csv',
  });

export const useCloseOutReport = ({ id, siteName }) =>
  useServerFile({
    path: `/inspections/${id}/closeout.pdf`,
    name: reportFileName({ siteName, date: useToday() }, 'pdf', 'close-out'),
    mimeType: REPORT_FORMATS.pdf.mimeType,
  });
