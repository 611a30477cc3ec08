import { kebabCase } from 'es-toolkit';

// File systems take 255 bytes for a name, and one character may need four.
const TITLE_LENGTH = 55;

export const TEMPLATE_FILE_NAME = 'checklist-template.csv';

/** `weekly-yard-walk-v2.csv` */
export function checklistFileName({ title, version }) {
  const stem = [...kebabCase(title)].slice(0, TITLE_LENGTH).join('');
  return `${stem || 'checklist'}-v${version}.csv`;
}
