import { REPORT_FORMATS, reportFileName } from '@toeboard/core/reports/formats.js';
import { useToday } from './useClock.js';
import { useServerFile } from './useServerFile.js';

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
