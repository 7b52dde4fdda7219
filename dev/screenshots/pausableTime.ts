import type { Locator, Page } from '@playwright/test';

import { DRIVING_TIMEOUT_MS, type AppDriver } from '../browser/automation/appDriver';

/** Layout, presses and the map use shorter timers, which must run while time is paused. */
const MIN_PAUSED_DELAY_MS = 200;
const POLL_INTERVAL_MS = 20;

/**
 * Playwright's clock also pauses animation frames, which the map needs to draw its tiles. This is a
 * string because tsx adds calls to its own helpers to a function's source.
 */
export const PAUSABLE_TIME_SCRIPT = `{
  const startTimer = window.setTimeout;
  const getRealTimeMs = performance.now.bind(performance);
  let pauseStartMs = null;
  let pausedDurationMs = 0;

  performance.now = () => (pauseStartMs ?? getRealTimeMs()) - pausedDurationMs;
  Date.now = () => Math.round(performance.timeOrigin + performance.now());
  window.setTimeout = (callback, delayMs = 0, ...args) => {
    if (delayMs < ${MIN_PAUSED_DELAY_MS}) return startTimer(callback, delayMs, ...args);
    const deadlineMs = performance.now() + delayMs;
    // clearTimeout also accepts the id of an interval.
    const timerId = setInterval(() => {
      if (performance.now() < deadlineMs) return;
      clearInterval(timerId);
      callback(...args);
    }, ${POLL_INTERVAL_MS});
    return timerId;
  };
  addEventListener('pausetime', () => (pauseStartMs ??= getRealTimeMs()));
  addEventListener('resumetime', () => {
    if (pauseStartMs !== null) pausedDurationMs += getRealTimeMs() - pauseStartMs;
    pauseStartMs = null;
  });
}`;

/** Once `element` is attached, stops the page's clocks, and with them the car and every timeout. */
export async function pauseTimeAt(element: Locator): Promise<void> {
  await element.evaluate(() => dispatchEvent(new Event('pausetime')), null, {
    timeout: DRIVING_TIMEOUT_MS,
  });
}

export async function resumeTime(page: Page): Promise<void> {
  await page.evaluate(() => dispatchEvent(new Event('resumetime')));
}

/** Changes `Date.now` and no timer. */
export async function advanceDate(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(
    `{ const getTimeMs = Date.now; Date.now = () => getTimeMs() + ${durationMs} }`,
  );
}

/** Drives at time scale 5 until `element` is attached, and does not overshoot it. */
export async function driveRouteUntil(app: AppDriver, element: Locator): Promise<void> {
  await app.panel.pressButton('Drive the route');
  await app.setTimeScale(5);
  await pauseTimeAt(element);
  await app.setTimeScale(1);
  await resumeTime(app.page);
}
