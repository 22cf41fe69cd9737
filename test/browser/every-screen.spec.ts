import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './app';
import { tour } from './tour';

const SETUPS = [
  { locale: 'en', colorScheme: 'light', width: 390, height: 844, textSize: 16 },
  { locale: 'uk', colorScheme: 'dark', width: 320, height: 640, textSize: 16 },
  { locale: 'lt', colorScheme: 'light', width: 320, height: 640, textSize: 16 },
  { locale: 'ru', colorScheme: 'light', width: 390, height: 844, textSize: 32 },
  { locale: 'lv', colorScheme: 'dark', width: 820, height: 1100, textSize: 16 },
];

/** Visible texts that run past the side of the screen or of their own box. */
const textsCutOff = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (node) => node.checkVisibility() && node.textContent && !node.closest('[aria-hidden=true], [role=img]'),
    )
    .filter(
      (node) =>
        node.getBoundingClientRect().right > innerWidth + 1 || node.scrollWidth > node.clientWidth + 2,
    )
    .map((node) => node.textContent);

for (const { locale, colorScheme, textSize, ...viewport } of SETUPS) {
  test.describe(`${locale}, ${colorScheme}, ${viewport.width} px, text at ${textSize / 0.16}%`, () => {
    test.use({ locale, colorScheme, viewport });

    test('no screen cuts text off or has a serious accessibility fault', async ({ app, page, context }) => {
      test.slow();
      await (
        await context.newCDPSession(page)
      ).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      await page.reload();
      await tour(app, async (name) => {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        await page.screenshot({ path: `test-results/screens/${locale}-${name}.png` });
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(textsCutOff), name).toEqual([]);
      });
    });
  });
}
