import { deburr } from 'es-toolkit';

const LONGEST_NAME = 60;

/** By file extension. */
export const REPORT_FORMATS = {
  pdf: { label: 'PDF', mimeType: 'application/pdf' },
  docx: {
    label: 'Word',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
};

/** `Harbor-Point-Tower-inspection-2027-01-07.pdf`: safe in a header and on every file system. */
export function reportFileName({ siteName, date }, format, subject = 'inspection') {
  const words = deburr(siteName.slice(0, LONGEST_NAME)).match(/[a-z\d]+/gi) ?? [];
  return `${[...words, subject, date].join('-')}.${format}`;
}
