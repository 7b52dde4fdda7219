import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useDoubleTapFilter';

/** A position on the phone's screen, as fractions of its width and height. */
type ScreenFraction = [x: number, y: number];

/** The maximum wait for the simulated car to drive part of a route. */
export const DRIVING_TIMEOUT_MS = 90_000;

const lastTapTimesMs = new WeakMap<Page, number>();

/** Clicks `control` at least `DOUBLE_TAP_INTERVAL_MS` after the previous click. */
async function tapControl(control: Locator): Promise<void> {
  const lastTapTimeMs = lastTapTimesMs.get(control.page()) ?? 0;
  await sleep(Math.max(lastTapTimeMs + DOUBLE_TAP_INTERVAL_MS - Date.now(), 0));
  await control.click();
  lastTapTimesMs.set(control.page(), Date.now());
}

/** One area of the page: the phone, a dialog, the car display or the panel. */
class AreaDriver {
  constructor(readonly root: Locator) {}

  getText(text: string | RegExp): Locator {
    return this.root.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole('button', { name, exact: true }).first();
  }

  /** The distance of the recording, once it is at least 0.1 mi. */
  getRecordedDistance(): Locator {
    return this.getText(/^(?!0\.0)\d+\.\d\d mi/);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).waitFor();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await tapControl(this.getButton(name));
  }

  async selectOption(groupName: string, name: string): Promise<void> {
    const group = this.root.getByRole('radiogroup', { name: groupName, exact: true });
    await group.getByRole('radio', { name, exact: true }).click();
    await group.getByRole('radio', { name, exact: true, checked: true }).waitFor();
  }

  async setSwitch(name: string, isOn: boolean): Promise<void> {
    await this.root.getByRole('switch', { name, checked: !isOn }).click();
    await this.root.getByRole('switch', { name, checked: isOn }).waitFor();
  }

  async typeQuery(query: string): Promise<void> {
    await this.root.getByPlaceholder('Where to?').fill(query);
  }

  /** Searches for `query` and opens the first result that contains it. */
  async selectPlace(query: string): Promise<void> {
    await this.typeQuery(query);
    await tapControl(this.root.getByRole('button', { name: query }).first());
  }
}

/** Operates the browser entry as a user does, for end-to-end tests and screenshots. */
export class AppDriver {
  readonly phone: AreaDriver;
  readonly dialog: AreaDriver;
  readonly car: AreaDriver;
  readonly panel: AreaDriver;
  /** Uncaught exceptions and unhandled rejections. */
  readonly pageErrors: Error[] = [];

  /** The parameters of `appUrl` apply to every launch. */
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
  ) {
    this.phone = new AreaDriver(page.getByTestId('phone-frame'));
    this.dialog = new AreaDriver(page.getByRole('dialog'));
    this.car = new AreaDriver(page.getByRole('region', { name: 'Car display' }));
    this.panel = new AreaDriver(page.getByTestId('dev-panel'));
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Reloads the page, which discards all state that is not persisted. */
  async launchApp(relativeUrl = '/'): Promise<void> {
    const url = new URL(relativeUrl, this.appUrl);
    new URL(this.appUrl).searchParams.forEach((value, name) => url.searchParams.set(name, value));
    await this.page.goto(url.href);
  }

  async openTab(name: 'Map' | 'Log' | 'Settings'): Promise<void> {
    await tapControl(this.phone.root.getByRole('tab', { name }));
  }

  async selectDestination(query: string): Promise<void> {
    await this.phone.pressButton('Where to?');
    await this.phone.selectPlace(query);
  }

  async startTrip(query: string): Promise<void> {
    await this.selectDestination(query);
    await this.phone.pressButton('Start');
    await this.phone.getButton('End').waitFor();
  }

  async startRecording(): Promise<void> {
    await this.phone.pressButton('Record');
    await this.phone.getButton(/recording details$/).waitFor();
  }

  /** From Settings, restores a file that holds `text`. */
  async restoreBackup(text: string): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.phone.pressButton('Restore from a file');
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await fileChooser).setFiles(file);
  }

  /** The operation that the button starts stays pending at its first database query. */
  async pressWithTimersPaused(buttonName: string): Promise<void> {
    const button = this.phone.getButton(buttonName);
    await button.click({ trial: true });
    await this.page.evaluate('window.setTimeout = () => 0');
    await button.click();
  }

  async setTimeScale(timeScale: 1 | 5 | 20 | 50): Promise<void> {
    await this.panel.selectOption('Time scale', `${timeScale}×`);
  }

  /** Runs at time scale 5 until `element` is visible. */
  async fastForwardUntil(element: Locator): Promise<void> {
    await this.setTimeScale(5);
    await element.waitFor({ timeout: DRIVING_TIMEOUT_MS });
    await this.setTimeScale(1);
  }

  /** Requires the expanded recording panel, which shows the stoppage time. */
  async parkForOver15Minutes(): Promise<void> {
    await this.panel.pressButton('Park the car');
    await this.setTimeScale(50);
    await this.phone.root.getByLabel(/^Stopped: (1[6-9]|[2-5]\d):/).waitFor();
    await this.setTimeScale(1);
  }

  async zoomMapOut(levelCount: number): Promise<void> {
    const map = this.phone.root.locator('canvas').filter({ visible: true });
    for (let level = 0; level < levelCount; level++) {
      await map.dblclick({ modifiers: ['Shift'], position: { x: 100, y: 220 } });
    }
  }

  /** Presses the map until the sheet for the pin opens. */
  async dropPin(position: ScreenFraction): Promise<void> {
    await this.phone.root.locator('canvas').first().waitFor();
    await this.moveMouse(position);
    await this.page.mouse.down();
    await this.phone.waitForText('Dropped pin');
    await this.page.mouse.up();
  }

  async dragMouse(from: ScreenFraction, to: ScreenFraction): Promise<void> {
    await this.moveMouse(from);
    await this.page.mouse.down();
    await this.moveMouse(to, 8);
    await this.page.mouse.up();
  }

  async moveMouse([x, y]: ScreenFraction, steps = 1): Promise<void> {
    const box = await this.phone.root.boundingBox();
    if (box === null) throw new Error('The phone frame is not visible');
    await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps });
  }

  /** Arrival is shown and spoken while the car still moves, so this waits until it has parked. */
  async driveToDestination(): Promise<void> {
    await this.panel.pressButton('Drive the route');
    await this.setTimeScale(20);
    await this.phone.getText('You’ve arrived').waitFor({ timeout: DRIVING_TIMEOUT_MS });
    await this.phone.root.getByLabel('Speed: 0 km/h').filter({ visible: true }).waitFor();
    await this.setTimeScale(1);
  }

  /** Waits until the speed badge shows a number. */
  async waitForFix(): Promise<void> {
    await this.phone.root
      .getByLabel(/^Speed: \d/)
      .filter({ visible: true })
      .waitFor();
  }
}
