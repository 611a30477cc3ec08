import { reportHtml } from '@toeboard/core/reports/html/report.js';
import pLimit from 'p-limit';
import { printPdf } from './pdf.js';
import { reportDocx } from './word/report.js';

// Word files are built in this process, so more at once would only take more memory.
const inTurn = pLimit(2);

/**
 * @param {import('@toeboard/core/reports/model.js').Report} report
 * @param {Map<string, import('./images.js').ReportImage>} images Each of `imagesOf(report)`.
 * @returns {Promise<Buffer>}
 */
export const renderReport = (printer, { report, images, format }) =>
  format === 'docx'
    ? inTurn(reportDocx, report, images)
    : printPdf(printer, (imageUrl) => reportHtml(report, imageUrl), images);
