import { severityOf } from '@toeboard/core/inspections/severity.js';
import { round } from 'es-toolkit';
import { streamCsv } from './csv.js';

const COLUMNS = {
  Date: ({ inspection }) => inspection.date,
  Site: ({ inspection }) => inspection.siteName,
  Client: ({ inspection }) => inspection.client,
  Group: ({ inspection }) => inspection.groupName,
  Inspector: ({ inspection }) => inspection.inspectorName,
  Checklist: ({ inspection }) => inspection.checklistTitle,
  'Inspection score': ({ inspection: { score } }) => score && round(score, 1),
  Finding: ({ finding }) => finding.number,
  Severity: ({ finding }) => severityOf(finding.severity).label,
  Deficiency: ({ finding }) => (finding.isDeficiency ? 'Yes' : 'No'),
  Section: ({ finding }) => finding.item?.section,
  'Checklist item': ({ finding }) => finding.item?.question,
  Standard: ({ finding }) => finding.item?.standardCode,
  Notes: ({ finding }) => finding.observation?.notes,
  'Contributing factors': ({ finding }) => finding.observation?.factors,
  Recommendation: ({ finding }) => finding.observation?.recommendation,
};

/** @param {AsyncIterable<{ finding: object, inspection: object }>} findings */
export const streamFindingsCsv = (findings) => streamCsv(COLUMNS, findings);
