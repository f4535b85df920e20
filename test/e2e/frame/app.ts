import type { Locator, Page } from '@playwright/test';
import type { Purpose } from '@winnow/contract';
import { readFile } from 'node:fs/promises';

import english from '../../../src/i18n/locales/en.json';

/** JPEG bytes, which are picked as `photo-1.jpg` and so on, or a file with its own name. */
export type Photo = Buffer | { name: string; mimeType: string; buffer: Buffer };

/** Drives the app as a user does, by role and label. */
export class App {
  /** The catalog that the labels are read from. Replace it to drive the app in another language. */
  words = english;

  constructor(readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Matches visible text only, which excludes hidden screens and the live region. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':visible:not([data-testid=announcement])'));
  }

  /** The card or row of one rank on Results. */
  ranked(rank: number): Locator {
    return this.button(new RegExp(`^\\W*#${rank}\\b`));
  }

  /** Answers the system picker that `opener` brings up: by default Home's "Compare photos". */
  async pick(photos: Photo[], opener = this.button(this.words.home.compare)): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(
      photos.map((photo, index) =>
        Buffer.isBuffer(photo)
          ? { name: `photo-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer: photo }
          : photo,
      ),
    );
  }

  /** From Home as far as the press on Compare. */
  async startComparison(photos: Photo[], purpose?: Purpose): Promise<void> {
    await this.pick(photos);
    await this.button(this.words.picker.next).click();
    if (purpose)
      await this.page.getByRole('radio', { name: this.words.purposes[purpose], exact: true }).click();
    await this.button(this.words.purpose.compare).click();
  }

  /** Navigates from Home to Results. Throws as soon as Analyzing shows an error. */
  async compare(photos: Photo[], purpose?: Purpose): Promise<void> {
    await this.startComparison(photos, purpose);
    const retryButton = this.button(this.words.common.retry);
    await this.button(this.words.results.shareWinner).or(retryButton).waitFor({ timeout: 60_000 });
    if (await retryButton.isVisible()) throw new Error('The comparison failed: Analyzing shows Retry.');
  }

  /** Enters a test key, and ends on Home. */
  async becomePremium(): Promise<void> {
    const { key, activate, active } = this.words.premium;
    await this.page.goto('/premium');
    await this.page.getByRole('textbox', { name: key }).fill('TEST-BROWSER');
    await this.button(activate).click();
    await this.getText(active).first().waitFor();
    await this.button(this.words.common.back).click();
  }

  /** The bytes that a press hands over. In a browser, sharing is a download. */
  async download(control: Locator): Promise<Buffer> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), control.click()]);
    return readFile(await download.path());
  }

  /** Deletes originals through the preview's panel, as their owner might in the gallery. */
  async deleteFromGallery(...fileNames: string[]): Promise<void> {
    await this.page.keyboard.press('F2');
    for (const name of fileNames) {
      await this.button(`Delete ${name}`).click();
      await this.button(`Delete ${name}`).waitFor({ state: 'hidden' });
    }
    await this.page.keyboard.press('F2');
  }
}
