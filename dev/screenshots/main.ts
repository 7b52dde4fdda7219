import { chromium } from '@playwright/test';

import { parseScreenshotOptions } from './options';
import { runScenario } from './runScenario';
import { filterScenarios } from './scenario';
import { appScenarios } from './scenarios/app';
import { backupScenarios } from './scenarios/backup';
import { carScenarios } from './scenarios/car';
import { carRecordingScenarios } from './scenarios/carRecording';
import { destinationScenarios } from './scenarios/destination';
import { logScenarios } from './scenarios/log';
import { mapScenarios } from './scenarios/map';
import { navigationScenarios } from './scenarios/navigation';
import { placeScenarios } from './scenarios/places';
import { recordingScenarios } from './scenarios/recording';
import { roadGuidanceScenarios } from './scenarios/roadGuidance';
import { searchScenarios } from './scenarios/search';
import { settingsScenarios } from './scenarios/settings';
import { subscriptionScenarios } from './scenarios/subscription';
import { getLaunchOptions } from '../browser/automation/chromium';
import { withPreviewServer } from '../browser/automation/previewServer';

const SCENARIOS = [
  ...mapScenarios,
  ...searchScenarios,
  ...placeScenarios,
  ...navigationScenarios,
  ...roadGuidanceScenarios,
  ...destinationScenarios,
  ...recordingScenarios,
  ...logScenarios,
  ...settingsScenarios,
  ...backupScenarios,
  ...subscriptionScenarios,
  ...carScenarios,
  ...carRecordingScenarios,
  ...appScenarios,
];

function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const options = parseScreenshotOptions(process.argv.slice(2));
  const launchOptions = getLaunchOptions();
  const scenarios = filterScenarios(SCENARIOS, options.nameFilter);
  if (scenarios.length === 0) {
    throw new Error(`--only must match a step name, received "${options.nameFilter}"`);
  }

  console.log('Bundling the browser entry');
  await withPreviewServer(process.env.REGION_DIR || undefined, async (appUrl) => {
    // One browser for each scheme, because a browser draws all of its pages in one process.
    await Promise.all(
      options.colorSchemes.map(async (colorScheme) => {
        const browser = await chromium.launch(launchOptions);
        const runOptions = { ...options, appUrl, browser, colorScheme };
        for (const scenario of scenarios) {
          await runScenario(scenario, runOptions).catch(reportFailure);
        }
        await browser.close();
      }),
    );
  });
}

captureScreenshots().catch(reportFailure);
