import { setTimeout as sleep } from 'node:timers/promises';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo } from 'react-native';

import { resetStores, until } from '../test/phone/app';
import { addToLibrary, device } from '../test/phone/device';
import english from './i18n/locales/en.json';
import { Providers } from './Providers';
import { phoneServices } from './services/phone';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// `renderRouter` installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// With a cold cache, the first test also transforms every route.
jest.setTimeout(240_000);

const QUERY_OPTIONS = { timeout: 60_000 };
/** Longer than the time for which `DoubleTapGuard` ignores presses on a new screen. */
const DOUBLE_TAP_GUARD_MS = 500;

/** Presses the first match. Jest's font scale is 2, at which some screens repeat an action in the header. */
async function pressButton(name) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false }, QUERY_OPTIONS);
  fireEvent.press(button);
}

async function startComparison() {
  await pressButton(english.home.compare);
  await pressButton(english.picker.next);
  await act(() => sleep(DOUBLE_TAP_GUARD_MS));
  await pressButton(english.purpose.compare);
}

beforeEach(async () => {
  resetStores();
  device.choice = addToLibrary({}, {}, { name: 'winner.jpg' });
  renderRouter('./app', {
    wrapper: ({ children }) => <Providers services={phoneServices}>{children}</Providers>,
  });
  // `renderRouter` enables fake timers, and the fake server needs real ones.
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
});

test('comparing three picked photos shows them on Results in rank order', async () => {
  await startComparison();

  const rows = await screen.findAllByRole('button', { name: /^\W*#\d/ }, QUERY_OPTIONS);

  expect(rows).toHaveLength(3);
  for (const [index, row] of rows.entries())
    expect(row).toHaveAccessibleName(new RegExp(`^\\W*#${index + 1}`));
});

test('Share winner passes the original of the winner to the share sheet', async () => {
  const sharedNames = [];
  shareAsync.mockImplementation(async (uri) => sharedNames.push(JSON.parse(new File(uri).textSync()).name));
  await startComparison();
  await screen.findByText(english.results.shareWinner, {}, QUERY_OPTIONS);
  // On Android, sharing schedules a deletion five minutes later, which would keep Jest from exiting.
  jest.useFakeTimers();

  await pressButton(english.results.shareWinner);

  await until(() => expect(sharedNames).toEqual(['winner.jpg']));
});

test('comparing while offline shows the offline error', async () => {
  device.isOnline = false;

  await startComparison();

  expect(await screen.findByRole('heading', { name: english.errors.offline }, QUERY_OPTIONS)).toBeVisible();
});

test('Picker explains a denied photo permission', async () => {
  device.access = 'none';

  await pressButton(english.home.compare);

  expect(await screen.findByText(english.picker.deniedTitle, {}, QUERY_OPTIONS)).toBeVisible();
});

test('a failure is announced to the screen reader', async () => {
  device.isOnline = false;

  await startComparison();

  await until(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      english.errors.offline,
      {
        queue: true,
      },
    ),
  );
});

test('without a licence provider, Premium says that purchases are unavailable', async () => {
  await pressButton(/^Free comparisons today/);

  expect(await screen.findByText(english.premium.unavailableTitle, {}, QUERY_OPTIONS)).toBeVisible();
});
