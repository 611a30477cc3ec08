import { listFindings } from './findings.js';
import { scoreOf } from './score.js';
import { CRITICAL } from './severity.js';
import { statusOf } from './status.js';

/**
 * The fields of an inspection that follow from its content. The server stores them, and the
 * device works out the same ones for what it has not sent yet.
 * @param {import('./content.js').InspectionContent} content
 */
export function summarizeInspection(content, items) {
  const findings = listFindings(content, items);
  return {
    status: statusOf(content),
    score: scoreOf(content, items),
    itemCount: items.length,
    answeredCount: content.responses.length,
    findingCount: findings.length,
    criticalCount: findings.filter(({ severity }) => severity === CRITICAL).length,
    photoCount: content.photos.length,
  };
}
