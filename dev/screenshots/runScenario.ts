import path from 'node:path';

import type { Browser, Locator } from '@playwright/test';

import type { ScreenshotOptions } from './options';
import type { Scenario, Step } from './scenario';
import { buildTextScaleCss } from './textScale';
import { motionDurationMs } from '../../src/theme/layout';
import type { ColorScheme } from '../../src/types/settings';
import { AppDriver } from '../browser/automation/appDriver';
import { CONTEXT_OPTIONS } from '../browser/automation/chromium';

const STEP_TIMEOUT_MS = 60_000;
/** Removes the frame's rounded corners, which a device screenshot does not have. */
const SQUARE_CORNERS_CSS =
  "[data-testid='phone-frame'], [aria-label='Car display'], body > div { border-radius: 0 !important }";

export interface RunOptions extends ScreenshotOptions {
  appUrl: string;
  browser: Browser;
  colorScheme: ColorScheme;
}

/** Thrown when `expectedText`, such as a toast, is hidden before the capture completes. */
export class StateExpiredError extends Error {}

function getExpectedElement(app: AppDriver, { area, expectedText }: Step): Locator {
  const { root } = app[area ?? 'phone'];
  const matches = root.getByText(expectedText).or(root.getByLabel(expectedText));
  return matches.filter({ visible: true }).first();
}

async function captureStep(app: AppDriver, step: Step, filePath: string): Promise<void> {
  const screen = step.area === 'car' ? app.car.root : app.phone.root;
  const [clip] = await Promise.all([
    screen.boundingBox(),
    app.page.waitForTimeout(motionDurationMs.medium),
  ]);
  await app.page.waitForFunction(() => !document.querySelector('.maplibregl-map[aria-busy=true]'));
  await app.page.screenshot({ path: filePath, clip: clip ?? undefined });
  if (await getExpectedElement(app, step).isHidden()) {
    throw new StateExpiredError(`${path.basename(filePath)} was captured after its state ended`);
  }
  console.log(filePath);
}

/** Writes one PNG for each step whose name contains `options.nameFilter`. */
export async function runScenario(scenario: Scenario, options: RunOptions): Promise<void> {
  const { appUrl, browser, colorScheme, destination, nameFilter, outputDirectory } = options;
  const page = await browser.newPage({
    ...CONTEXT_OPTIONS,
    colorScheme,
    deviceScaleFactor: options.pixelRatio,
  });
  const app = new AppDriver(page, `${appUrl}?size=${options.size}`);
  let stepName = scenario.steps[0].name;
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    await page.addInitScript(
      (css) => {
        const styleSheet = new CSSStyleSheet();
        styleSheet.replaceSync(css);
        document.adoptedStyleSheets = [styleSheet];
      },
      SQUARE_CORNERS_CSS + buildTextScaleCss(options.textScale),
    );
    await app.launchApp(scenario.initialUrl);
    for (const step of scenario.steps) {
      stepName = step.name;
      await step.action?.(app, destination);
      await getExpectedElement(app, step).waitFor();
      if (step.name.includes(nameFilter)) {
        await captureStep(app, step, path.join(outputDirectory, `${step.name}-${colorScheme}.png`));
      }
      if (app.pageErrors.length > 0) throw app.pageErrors[0];
    }
  } catch (cause) {
    if (cause instanceof StateExpiredError) throw cause;
    throw new Error(`Failed to capture ${stepName}-${colorScheme}: ${cause}`, { cause });
  } finally {
    await page.close();
  }
}
