import { REPORT_FORMATS } from '@toeboard/core/reports/formats.js';
import { REPORT_TEMPLATES } from '@toeboard/core/reports/templates.js';

export const FORMAT_OPTIONS = Object.entries(REPORT_FORMATS).map(([value, { label }]) => ({
  value,
  label,
}));

/** `Standard report, PDF` */
export const describeChoices = ({ kind, template, format }) =>
  `${REPORT_TEMPLATES[template].label} ${kind === 'courtesy' ? 'courtesy copy' : 'report'}, ${REPORT_FORMATS[format].label}`;
