import type { Locator } from '@playwright/test';

import { getCenter } from '../screens/helpers';

const STEP_COUNT = 12;
/** `pauseAt` takes only a future time, and the page's clock runs on until the call arrives. */
const PAUSE_LEAD_MS = 60_000;

/**
 * Moves touch points horizontally. `getOffsets` maps progress (0–1) to their offsets from the center of
 * `locator`. The page's timers are paused meanwhile, so that a slow machine cannot trigger the long press.
 */
async function performGesture(locator: Locator, getOffsets: (progress: number) => number[]) {
  const page = locator.page();
  const { x, y } = await getCenter(locator);
  const session = await page.context().newCDPSession(page);

  await page.clock.pauseAt(Date.now() + PAUSE_LEAD_MS);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getOffsets(step / STEP_COUNT).map((offset, id) => ({ id, x: x + offset, y })),
    });
  }
  await page.clock.resume();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const dragHorizontally = (locator: Locator, distance: number) =>
  performGesture(locator, (progress) => [distance * progress]);

/** Spreads two touch points from 60 to 300 pixels apart. */
export const pinchOut = (locator: Locator) =>
  performGesture(locator, (progress) => [-30 - 120 * progress, 30 + 120 * progress]);
