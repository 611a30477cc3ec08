// A report's tables. Each format hands in its own way to draw a `badge` and a `link`.

const CLOSED = { label: 'Closed', tone: 'success' };

export const actionsTable = ({ findings }, { badge }) => ({
  headings: ['#', 'Action', 'Responsible', 'Severity', 'Due'],
  widths: [7, 44, 21, 14, 14],
  rows: findings
    .filter(({ action }) => action)
    .map(({ number, severity, action }) => [
      String(number),
      action.title,
      action.responsible,
      badge(severity),
      action.isClosed ? badge(CLOSED) : action.due || '—',
    ]),
});

export const checklistTables = ({ checklist }, { badge, link }) =>
  checklist.map(({ name, items }) => ({
    headings: [name, 'Standard', 'Result'],
    widths: [59, 26, 15],
    rows: items.map(({ question, citation, result }) => [question, link(citation), badge(result)]),
  }));
