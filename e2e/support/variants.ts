import type { PlaywrightTestOptions, Project } from '@playwright/test';
import type { HarnessOptions } from './test';

type Variant = Partial<PlaywrightTestOptions & HarnessOptions>;

const smallViewport = { width: 320, height: 568 };

const variants: Record<string, Variant> = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: smallViewport },
  'small-dark': { viewport: smallViewport, colorScheme: 'dark' },
  spanish: { language: 'es', hasLongNames: true },
  'large-text': { fontScale: 2 },
};

/** Each variant is a Playwright project, which runs every scenario. */
export const screenshotProjects: Project<HarnessOptions>[] = Object.entries(
  variants,
).map(([name, variant]) => ({
  name: `screenshots-${name}`,
  metadata: { variantName: name },
  testDir: 'e2e/screenshots',
  testMatch: '*.screenshots.ts',
  use: { hasPortraits: true, ...variant },
}));
