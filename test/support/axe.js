import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on any serious or critical fault that axe finds in what the page shows now. */
export async function expectAccessible(page) {
  // A report's frame runs no scripts, so axe cannot look inside it.
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe[sandbox]')
    // Quicker: no second page is opened, and what passes is not described.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(faults).toEqual([]);
}
