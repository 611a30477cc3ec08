import { photosOf } from '@toeboard/core/reports/model.js';
import { checklistTables } from '@toeboard/core/reports/tables.js';
import { WORDING } from '@toeboard/core/reports/wording.js';
import { Document, Footer, Packer, PageNumber, Tab, TabStopType, TextRun } from 'docx';
import { compact } from 'es-toolkit';
import { signatureImage, withMarks } from '../images.js';
import { cover } from './cover.js';
import { embedPictures } from './embedding.js';
import { buildFindings } from './findings.js';
import { badge, heading, link, paragraph, table } from './parts.js';
import { signatures } from './signatures.js';
import { PAGE, STYLES, TEXT_WIDTH } from './styles.js';
import { summary } from './summary.js';

const checklist = (report) => [
  heading(WORDING.checklist),
  // Word joins two tables that have no paragraph between them.
  checklistTables(report, { badge, link }).map((section, index) => [
    index > 0 && paragraph([], { style: 'Cell' }),
    table(section),
  ]),
];

// Each gives its paragraphs and tables in lists of any depth, where a falsy entry is left out.
const PARTS = { cover, summary, findings: buildFindings, checklist, signatures };

function footer(text) {
  const pageNumber = [new Tab(), 'Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES];
  const runs = [new TextRun(text), ...pageNumber.map((part) => new TextRun({ children: [part] }))];
  const tabStops = [{ type: TabStopType.RIGHT, position: TEXT_WIDTH }];
  return new Footer({ children: [paragraph(runs, { style: 'Footer', tabStops })] });
}

/** The picture to show for the report's branding, for each who signed and for each photo. */
async function drawPictures(report, images) {
  const signers = [report.inspector, report.contact].filter(({ svgPath }) => svgPath);
  const drawSigner = async (signer) => [signer, await signatureImage(signer)];
  const drawPhoto = async (photo) => {
    const image = images.get(photo.image);
    return [photo, photo.marks ? await withMarks(image, photo.marks) : image];
  };
  const drawn = await Promise.all([...signers.map(drawSigner), ...photosOf(report).map(drawPhoto)]);
  return new Map([[report.branding, images.get(report.branding.logo)], ...drawn]);
}

/** @returns {Promise<Buffer>} The report as a Word file that can be edited. */
export async function reportDocx(report, images) {
  const pictures = await drawPictures(report, images);
  const children = compact(
    report.parts.map((part) => PARTS[part](report, pictures)).flat(Infinity),
  );
  const withBlanks = await Packer.toBuffer(
    new Document({
      title: `${report.title}: ${report.siteName}`,
      creator: report.inspector.name,
      lastModifiedBy: report.inspector.name,
      styles: STYLES,
      sections: [
        { properties: { page: PAGE }, footers: { default: footer(report.footer) }, children },
      ],
    }),
  );
  return embedPictures(withBlanks, [...pictures.values()]);
}
