import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../frame';
import { choice, row, slide, somePhotos, tab } from './steps';
import { tour } from './tour';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'slider', 'textbox'] as const;

const smallTargets = (page: Page) =>
  CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((all, controls) => all.or(controls))
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('axe finds no WCAG violation on any screen, and every control is 44 points', async ({
      app,
      page,
      fakeServer,
    }) => {
      test.slow();
      await tour(app, fakeServer, async (screen) => {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'])
          .analyze();
        const found = violations
          .filter(
            ({ tags, impact }) =>
              !tags.includes('best-practice') || impact === 'serious' || impact === 'critical',
          )
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect.soft(found, screen).toEqual([]);
        expect.soft(await smallTargets(page), screen).toEqual([]);
      });
    });
  });
}

test('progress and the result are announced', async ({ app, page, fakeServer }) => {
  const said: string[] = [];
  await page.exposeFunction('say', (text) => said.push(text));
  await page.locator('[aria-live=polite][data-testid=announcement]').evaluate((region) => {
    new MutationObserver(() => window.say(region.textContent)).observe(region, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });

  fakeServer.behave('error', 'valid');
  await app.startComparison(await somePhotos(2));
  await app.button('Retry').click();
  await expect
    .poll(() => said)
    .toEqual(
      expect.arrayContaining([
        'Resizing',
        "Couldn't analyze, try again",
        expect.stringMatching(/^The winner is photo 2 of 2/),
      ]),
    );
});

test('with reduced motion, the photos hold still during a run', async ({ app, page, fakeServer }) => {
  const poses = async () => {
    const seen = new Set<string>();
    for (let look = 0; look < 4; look += 1) {
      seen.add(JSON.stringify(await page.locator('img:visible').first().boundingBox()));
      await page.waitForTimeout(200);
    }
    return seen.size;
  };
  fakeServer.behave('slow');
  for (const reducedMotion of ['no-preference', 'reduce'] as const) {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await app.startComparison(await somePhotos(2));
    await page.getByRole('progressbar', { name: 'Ranking' }).waitFor();
    expect((await poses()) === 1).toBe(reducedMotion === 'reduce');
  }
});

test('the keyboard never lands on a tab screen that is out of sight', async ({ app, page }) => {
  await tab(app, 'settings').click();
  for (let press = 0; press < 12; press += 1) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0, { timeout: 1000 });
  }
});

test('a chosen appearance overrides the system, also after a restart', async ({ app, page }) => {
  await tab(app, 'settings').click();
  await expect(app.heading('Settings')).toHaveCSS('color', 'rgb(41, 41, 40)');
  await row(app, 'Appearance').click();
  await choice(app, 'Dark').click();
  await page.reload();
  await expect(app.heading('Settings')).toHaveCSS('color', 'rgb(250, 250, 249)');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 900, height: 700 } });

  test('a sheet stays in the column, holds the keyboard, and closes by Escape, a tap outside or a pull', async ({
    app,
    page,
  }) => {
    const sheet = page.getByRole('dialog', { name: 'Appearance' });
    await tab(app, 'settings').click();
    const bar = await page.getByRole('tablist').boundingBox();

    for (const close of [
      () => page.keyboard.press('Escape'),
      () => page.mouse.click(450, 100),
      () => slide(sheet.getByRole('heading'), { y: 150 }),
    ]) {
      await row(app, 'Appearance').click();
      expect(await sheet.getByRole('radiogroup').boundingBox()).toMatchObject({
        x: bar?.x,
        width: bar?.width,
      });
      for (let press = 0; press < 6; press += 1) await page.keyboard.press('Tab');
      await expect(sheet.locator(':focus')).toHaveCount(1);
      await close();
      await expect(sheet).toBeHidden();
    }
  });
});
