import { range } from 'es-toolkit';
import { assembleInspection } from '../inspections/content.js';
import { buildReport } from './model.js';

const ITEMS = range(20).map((order) => ({
  id: `item-${order}`,
  section: 'General',
  question: '',
  standardCode: '',
  standardUrl: '',
  weight: 3,
  order,
}));

const ANSWERS = ITEMS.map(({ id, order }) => ({
  type: 'itemResponse',
  id,
  inspectionId: 'sample',
  itemId: id,
  result: order === 0 ? 'deficient' : 'compliant',
}));

/** A report's first page for a made-up inspection, to show how a company's branding will look. */
export function sampleCover({ company, inspectorName, now }) {
  const inspection = {
    type: 'inspection',
    id: 'sample',
    siteName: 'Sample Site',
    client: 'Sample Client',
    contactName: 'Sample Contact',
    inspectorName,
    lat: null,
    lng: null,
    status: 'completed',
    startedAt: now.toISOString(),
  };
  const report = buildReport({
    content: assembleInspection([inspection, ...ANSWERS]),
    checklist: { title: 'Sample checklist', items: ITEMS },
    company,
    plan: 'full',
  });
  return { ...report, parts: ['cover'], isDraft: false };
}
