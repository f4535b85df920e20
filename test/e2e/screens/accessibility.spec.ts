import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../frame';
import { createPhotos, expectColorScheme } from './helpers';
import { visitAllScreens } from './visitAllScreens';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'slider', 'textbox'] as const;
const MIN_TARGET_SIZE = 44;
const WCAG_AA_TAG = /^wcag2\d?aa?$/;

/** Returns every WCAG A or AA violation, and any other violation that axe rates serious or critical. */
async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(
      ({ tags, impact }) =>
        tags.some((tag) => WCAG_AA_TAG.test(tag)) || impact === 'serious' || impact === 'critical',
    )
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findUndersizedControls(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, next) => union.or(next));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Returns an array that receives each later text of the live region. */
async function recordAnnouncements(page: Page) {
  const announcements: string[] = [];
  await page.exposeFunction('onAnnouncement', (text) => announcements.push(text));
  await page.getByTestId('announcement').evaluate((region) => {
    const observer = new MutationObserver(() => window.onAnnouncement(region.textContent));
    observer.observe(region, { subtree: true, childList: true, characterData: true });
  });
  return announcements;
}

test.describe('on every screen', () => {
  // Without transitions, axe measures the final colors.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });
  test.slow();

  test('axe finds no violation in the light or dark theme', async ({ app, page, fakeServer }) => {
    await visitAllScreens(app, fakeServer, async (screenName) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await expectColorScheme(app, colorScheme);
        expect.soft(await findAxeViolations(page), `${screenName} (${colorScheme})`).toEqual([]);
      }
    });
  });

  test(`every control is at least ${MIN_TARGET_SIZE} points wide and high`, async ({
    app,
    page,
    fakeServer,
  }) => {
    await visitAllScreens(app, fakeServer, async (screenName) => {
      expect.soft(await findUndersizedControls(page), screenName).toEqual([]);
    });
  });
});

for (const { subject, behaviour, expected } of [
  { subject: 'the progress stage', behaviour: 'slow', expected: /^Ranking$/ },
  { subject: 'a failure', behaviour: 'error', expected: /^Couldn't analyze/ },
  { subject: 'the result', behaviour: 'valid', expected: /^The winner is photo 2 of 2/ },
] as const) {
  test(`${subject} is announced`, async ({ app, page, fakeServer }) => {
    const announcements = await recordAnnouncements(page);
    fakeServer.behave(behaviour);

    await app.startComparison(await createPhotos(2));

    await expect.poll(() => announcements).toContainEqual(expect.stringMatching(expected));
  });
}

for (const { reducedMotion, isAnimated } of [
  { reducedMotion: 'no-preference', isAnimated: true },
  { reducedMotion: 'reduce', isAnimated: false },
] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a sheet opens ${isAnimated ? 'with' : 'without'} an animation`, async ({ app, page }) => {
      await page.goto('/settings');
      // The preview's loading message has an animation of its own, until the app replaces it.
      await app.heading('Settings').waitFor();
      const animations = await page.evaluateHandle(() => {
        const names: string[] = [];
        document.addEventListener('animationstart', (event) => names.push(event.animationName));
        return names;
      });

      await app.button(/^Appearance/).click();
      await page.getByRole('dialog').waitFor();

      const animationNames = await animations.jsonValue();
      expect(animationNames.length > 0, `animations: [${animationNames}]`).toBe(isAnimated);
    });
  });
}
