import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { openScreen, STRINGS_BY_LOCALE } from './support/openScreen';
import { SCREENS } from './support/screens';

/** Runs in the page. Returns the visible text that is truncated or extends past the viewport. */
function findOverflowingText(root: Element): string[] {
  const leaves = [...root.querySelectorAll('div, h1, h2, span, input')].filter(
    (element) =>
      element.children.length === 0 &&
      (element.textContent || element.value) &&
      element.checkVisibility(),
  );
  return leaves
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        left < 0 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1
      );
    })
    .map((element) => element.textContent || element.value);
}

for (const screen of SCREENS) {
  test(`${screen.name} has no serious accessibility violation`, async ({ page, locale }) => {
    await openScreen(page, screen, locale);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).exclude('#dev-panel').analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
        );
      expect(findings).toEqual([]);
    }
  });
}

for (const locale of Object.keys(STRINGS_BY_LOCALE)) {
  test.describe(`${locale} at 320 px`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const screen of SCREENS) {
      test(`${screen.name} has no horizontal overflow`, async ({ page }) => {
        await openScreen(page, screen, locale);
        await expect.poll(() => page.getByRole('main').evaluate(findOverflowingText)).toEqual([]);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      });
    }
  });
}
