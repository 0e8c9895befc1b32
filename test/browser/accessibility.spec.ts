import { CONTRAST_RULES, findViolations, WCAG_RULES } from './support/axe';
import { expect, test } from './support/fixtures';
import { TOURS } from './tours';
import { switchTheme } from './tours/appearance';
import { reachState, showToast } from './tours/tour';

// axe reads no canvas pixels, and drawing the map in software would take most of the time.
test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    WebGL2RenderingContext.prototype.drawElements = () => {};
  });
});

for (const [tourName, states] of Object.entries(TOURS)) {
  test(`the ${tourName} screens meet WCAG 2 AA in both themes`, async ({
    app,
    page,
    mapServer,
    providerServer,
  }) => {
    const context = { app, page, mapServer, providerServer };
    for (const [index, state] of states.entries()) {
      await test.step(state.name, async () => {
        await reachState(state, context);
        await showToast(state, context, 'en');
        const violations = await findViolations(page, WCAG_RULES);
        // Only contrast depends on the theme. Alternating it needs only one switch for each state.
        await switchTheme(page, index % 2 === 0 ? 'night' : 'day');
        violations.push(...(await findViolations(page, CONTRAST_RULES)));

        expect.soft(violations, state.name).toEqual([]);
      });
    }
  });
}
