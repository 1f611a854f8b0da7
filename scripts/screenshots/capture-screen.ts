import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PHONE_VIEWPORT } from '@test/e2e/support/fixtures';

const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
const TABLET_VIEWPORT = { width: 768, height: 1024 };
const TRANSITION_MS = 350;

async function expectNoSeriousViolations(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

/**
 * Saves the page as `<name>-<width>-<scheme>.png`, light and dark, at its own size and a smaller
 * one, and checks each scheme with axe.
 */
export async function captureScreen(page, name) {
  const viewport = page.viewportSize();
  const smallViewport =
    viewport.width === PHONE_VIEWPORT.width ? SMALL_PHONE_VIEWPORT : TABLET_VIEWPORT;
  await page.bringToFront();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const size of [smallViewport, viewport]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(
          process.env.SCREENSHOT_DIRECTORY,
          `${name}-${size.width}-${colorScheme}.png`,
        ),
        style: 'button[aria-label="Simulator"] { visibility: hidden }',
      });
    }
    await expectNoSeriousViolations(page, `${name}, ${colorScheme}`);
  }
}
