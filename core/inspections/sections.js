/** @returns {{ name: string, items: object[] }[]} A checklist's sections, in its own order. */
export function sectionsOf(items) {
  const sections = new Map();
  for (const item of items) {
    if (!sections.has(item.section)) sections.set(item.section, { name: item.section, items: [] });
    sections.get(item.section).items.push(item);
  }
  return [...sections.values()];
}
