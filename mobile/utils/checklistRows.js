export const FILTERS = {
  all: { label: 'All', keeps: () => true },
  unanswered: { label: 'Unanswered', keeps: (result) => result === undefined },
  deficient: { label: 'Deficient', keeps: (result) => result === 'deficient' },
};

/** Where the observations with no item are listed, after the checklist's own sections. */
export const GENERAL_SECTION = { name: 'General observations', items: [] };
export const GENERAL_ROW = { kind: 'general', id: 'general', section: GENERAL_SECTION };

/**
 * A checklist as the rows of one list. `section` is the one that the bar above the list names
 * while that row is on top. The bar stands in for the first heading, and takes over from each
 * later one as it scrolls away.
 */
export function checklistRows(sections, { isShown = () => true, hasGeneral = false }) {
  const rows = sections.flatMap((section) =>
    section.items.filter(isShown).map((item) => ({ kind: 'item', id: item.id, section, item })),
  );
  if (hasGeneral) rows.push(GENERAL_ROW);

  return rows.flatMap((row, index) => {
    const above = rows[index - 1]?.section ?? row.section;
    if (above === row.section) return row;
    return [{ kind: 'heading', id: `above ${row.id}`, section: above, opens: row.section }, row];
  });
}

export const unansweredIn = (section, results) =>
  section.items.filter(({ id }) => !results.has(id));
