import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => CHROMIUM_NAMES.map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!found) throw new Error('No Chromium is on PATH. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;
