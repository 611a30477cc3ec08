import { reportHtml } from '@toeboard/core/reports/html/report.js';
import { printPdf } from './pdf.js';
import { reportDocx } from './word/report.js';

/**
 * @param {import('@toeboard/core/reports/model.js').Report} report
 * @param {Map<string, import('./images.js').ReportImage>} images Each of `imagesOf(report)`.
 * @returns {Promise<Buffer>}
 */
export const renderReport = (printer, { report, images, format }) =>
  format === 'docx'
    ? reportDocx(report, images)
    : printPdf(printer, (imageUrl) => reportHtml(report, imageUrl), images);
