import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './AppDriver';
import { TOURS } from './tours';

const CONTROLS =
  'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider]';

const smallTargets = page =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    );

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
] as const) {
  test.describe(`${colorScheme} at ${width} px`, () => {
    test.use({
      colorScheme,
      viewport: { width, height: 700 },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [name, { switches, walk }] of Object.entries(TOURS)) {
      test(`every state of "${name}" is accessible`, async ({ app, page }) => {
        await app.open(switches);
        await walk(app, async state => {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .analyze();
          const serious = violations.filter(
            ({ impact }) => impact === 'serious' || impact === 'critical',
          );
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              state,
            )
            .toEqual([]);
          expect
            .soft(await smallTargets(page), `targets under 44 px in ${state}`)
            .toEqual([]);
        });
      });
    }
  });
}
