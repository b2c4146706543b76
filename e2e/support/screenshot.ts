import { appendFileSync } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { ACCESSIBILITY_REPORT_PATH, ROOT_DIRECTORY } from '../../dev/scripts/paths';

const VIEWPORT_WIDTH = process.env.VIEWPORT_WIDTH;
const TEXT_SCALE = process.env.TEXT_SCALE;

/** `screenshots/`, or a subdirectory such as `width-320-text-1.3/` for a non-default layout. */
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'screenshots',
  [VIEWPORT_WIDTH && `width-${VIEWPORT_WIDTH}`, TEXT_SCALE && `text-${TEXT_SCALE}`]
    .filter(Boolean)
    .join('-'),
);

// These rules concern keyboards and documents, which the phone app does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'meta-viewport'];

/** Imitates the system font scale, which react-native-web does not apply. */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea');
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, scale);
  // Virtualised lists position their rows again after measuring them.
  await page.waitForTimeout(300);
}

export async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  if (TEXT_SCALE) await scaleText(page, Number(TEXT_SCALE));
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
}

/** Adds the page's WCAG A and AA violations to the report, which fails the run at its end. */
export async function recordAccessibilityViolations(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  for (const { id, nodes } of violations) {
    const firstElement = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
    appendFileSync(
      ACCESSIBILITY_REPORT_PATH,
      `${screenName}: ${id} (${nodes.length}) ${firstElement}\n`,
    );
  }
}
