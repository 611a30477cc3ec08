import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

async function findSeriousViolations(page) {
  // A report's frame runs no scripts, so axe cannot look inside it.
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe[sandbox]')
    // Quicker: no second page is opened, and what passes is not described.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Fails on any serious or critical axe violation. It polls like Playwright's own assertions,
 * because a pressed button or a toast that is fading in has low contrast for a few frames.
 */
export async function expectAccessible(page) {
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
}
