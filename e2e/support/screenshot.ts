import { basename, join } from 'node:path';
import type { Page, TestInfo } from '@playwright/test';
import { projectDirectory } from '../../dev/stack/paths';

const FRAME_INTERVAL_MS = 250;
/** An endless animation, such as a skeleton's, never gives two equal frames. */
const MAX_FRAME_COUNT = 6;

/** Writes screenshots/<variant>/<module>-<name>.png once sheets and images have settled. */
export async function captureScreen(
  page: Page,
  testInfo: TestInfo,
  name: string,
): Promise<void> {
  const moduleName = basename(testInfo.file).split('.')[0];
  const variantName = testInfo.project.metadata.variantName ?? 'e2e';
  const path = join(
    projectDirectory,
    `screenshots/${variantName}/${moduleName}-${name}.png`,
  );

  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (frame.equals(previousFrame)) {
      return;
    }
    previousFrame = frame;
  }
}
