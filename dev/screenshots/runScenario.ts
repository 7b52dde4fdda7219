import path from 'node:path';

import type { Browser, Locator } from '@playwright/test';

import type { ScreenshotOptions } from './options';
import { PAUSABLE_TIME_SCRIPT, pauseTimeAt, resumeTime } from './pausableTime';
import type { Scenario, Step } from './scenario';
import { buildTextScaleCss } from './textScale';
import { motionDurationMs } from '../../src/theme/layout';
import type { ColorScheme } from '../../src/types/settings';
import { AppDriver } from '../browser/automation/appDriver';
import { CONTEXT_OPTIONS } from '../browser/automation/chromium';

const STEP_TIMEOUT_MS = 60_000;
/** Removes the frame's corners and the map's focus ring, which a device screenshot does not have. */
const CAPTURE_CSS = `canvas { outline: none }
  [data-testid='phone-frame'], [aria-label='Car display'], body > div { border-radius: 0 !important }`;

interface RunOptions extends ScreenshotOptions {
  appUrl: string;
  browser: Browser;
  colorScheme: ColorScheme;
}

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
    throw new Error(`expectedText "${step.expectedText}" was hidden before the capture completed`);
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
      CAPTURE_CSS + buildTextScaleCss(options.textScale),
    );
    await page.addInitScript(PAUSABLE_TIME_SCRIPT);
    await app.launchApp(scenario.initialUrl);
    for (const step of scenario.steps) {
      stepName = step.name;
      await step.action?.(app, destination);
      await pauseTimeAt(getExpectedElement(app, step));
      if (step.name.includes(nameFilter)) {
        await captureStep(app, step, path.join(outputDirectory, `${step.name}-${colorScheme}.png`));
      }
      await resumeTime(page);
      if (app.pageErrors.length > 0) throw app.pageErrors[0];
    }
  } catch (cause) {
    throw new Error(`Failed to capture ${stepName}-${colorScheme}: ${cause}`, { cause });
  } finally {
    await page.close();
  }
}
