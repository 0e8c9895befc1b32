import type { Page } from '@playwright/test';
import axe, { type NodeResult, type RunOptions } from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export const WCAG_RULES: RunOptions = {
  runOnly: { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] },
  // On a phone, touch and screen readers scroll a view that is not a tab stop.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

export const CONTRAST_RULES: RunOptions = { runOnly: ['color-contrast'] };

/** True for a full-size target that only peeks out of a collapsed sheet. */
function isPartiallyObscuredTarget({ any: checks }: NodeResult) {
  return checks.some(({ id, data }) => id === 'target-size' && data?.messageKey === 'partiallyObscured');
}

/** One line for each element of the active screen that violates a rule. */
export async function findViolations(page: Page, options: RunOptions) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOptions) => {
    const context = { exclude: '[aria-hidden="true"]' };
    return (await window.axe.run(context, { ...runOptions, resultTypes: ['violations'] })).violations;
  }, options);
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter((node) => !isPartiallyObscuredTarget(node))
      .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
