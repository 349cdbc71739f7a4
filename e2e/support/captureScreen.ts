import fs from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

// Light is last, because it is the scheme in which a test continues.
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Repeats the screenshot until two consecutive images are equal. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  const takeScreenshot = () => page.screenshot({ animations: 'disabled' });
  let image = await takeScreenshot();

  await expect(async () => {
    const previousImage = image;
    image = await takeScreenshot();
    expect(image.equals(previousImage), 'the screen has stopped changing').toBe(true);
  }).toPass({ timeout: 30_000, intervals: [100] });
  return image;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Saves `screenshots/<project>/<name>-<scheme>.png` in both colour schemes. A serious or critical
 * axe violation fails the test without stopping it, so its other screenshots are still saved.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = path.join(SCREENSHOT_DIRECTORY, test.info().project.name);
  await fs.mkdir(outputDirectory, { recursive: true });

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}.png`;
    await fs.writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
    expect.soft(await listSeriousViolations(page), `axe violations in ${fileName}`).toEqual([]);
  }
}
