import type {Page} from '@playwright/test';
import {LANGUAGE, VIEWPORT} from './device';

const TRANSITION_MS = 450;
const THEME_CHANGE_MS = 150;

/** Saves the current screen in both themes. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(THEME_CHANGE_MS);
    await page.screenshot({
      path: `build/screenshots/${LANGUAGE}-${VIEWPORT.width}-${colorScheme}/${name}.png`,
    });
  }
}
