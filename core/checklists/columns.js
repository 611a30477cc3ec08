import { maxBy } from 'es-toolkit';
import { checklistRowSchema } from './schemas.js';

export const CHECKLIST_COLUMNS = Object.keys(checklistRowSchema.shape);
export const REQUIRED_COLUMNS = CHECKLIST_COLUMNS.filter((column) => column !== 'recommendation');

/** How far down the header may stand, below a title or instructions. */
export const HEADER_SEARCH_ROWS = 50;

const simplify = (heading) => heading.toLowerCase().replace(/[^a-z\d]/g, '');
const COLUMNS_BY_HEADING = new Map(CHECKLIST_COLUMNS.map((column) => [simplify(column), column]));

export const isFilled = (cell) => cell.trim() !== '';

/** The column that a heading names, whatever its case and spacing. */
export const columnNamed = (heading) => COLUMNS_BY_HEADING.get(simplify(heading));

/**
 * Finds the row that names the most columns. Where none names any, it is the fullest row.
 * @param {string[][]} rows
 * @returns {{ index: number, cells: string[], likeness: number } | undefined}
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => {
    const named = new Set(cells.map(columnNamed).filter(Boolean)).size;
    const filled = cells.filter(isFilled).length;
    return { index, cells, likeness: named + filled / (filled + 1) };
  });
  return maxBy(candidates, ({ likeness }) => likeness);
}
