import { existsSync } from 'node:fs';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH must be an executable file, received "${configuredPath}"`);
  }
  const foundPath = COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (foundPath) return foundPath;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // The map needs WebGL, which SwiftShader provides on a machine without a GPU.
    args: ['--disable-background-networking', '--enable-unsafe-swiftshader'],
  };
}

export const CONTEXT_OPTIONS = {
  /** Fits the largest portrait phone beside the full-size car display, and landscape beside the panel. */
  viewport: { width: 1320, height: 1000 },
  locale: 'en-GB',
  /** The camera then jumps, so software WebGL draws one frame for each fix. */
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
