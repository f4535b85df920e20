import { expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import fc from 'fast-check';

import { countRemainingComparisons } from '@/services/quota';

import { compare, launchApp, pick, returnToApp } from '../../test/phone/app';
import { setTimeZone } from '../../test/phone/device';
import { readClock } from './clockStore';
import { countComparison, useUsageStore } from './usageStore';

const HOUR_MS = 3_600_000;

async function spentAt(zone, time) {
  setTimeZone(zone);
  jest.useFakeTimers({ now: Date.parse(time) });
  const app = await launchApp();
  await act(() => Promise.all([countComparison(), countComparison(), countComparison()]));
  expect(app.current.quota.left).toBe(0);
  return app;
}

test('the fourth comparison of a day is refused, also after a restart, and its photos stay', async () => {
  const earlier = await launchApp();
  for (const left of [2, 1, 0]) {
    await compare(earlier);
    expect(earlier.current.quota.left).toBe(left);
  }
  const app = await launchApp();
  await pick(app);
  expect(await act(async () => app.current.start('pet'))).toBe('quota_used');
  expect(app.current.selection.photos).toHaveLength(2);
});

test.each([
  ['an ordinary day', 'Asia/Kathmandu', '2027-01-10T00:00+05:45', 24],
  ['the day that summer time starts', 'Europe/Berlin', '2027-03-28T00:00+01:00', 23],
  ['the day that it ends', 'America/New_York', '2027-11-07T00:00-04:00', 25],
  ['a day whose midnight is skipped', 'America/Santiago', '2024-09-07T00:00-04:00', 24],
])('with the app open, the quota returns exactly at the end of %s', async (_day, zone, start, hours) => {
  const app = await spentAt(zone, start);
  act(() => jest.advanceTimersByTime(hours * HOUR_MS - 1));
  expect(app.current.quota.left).toBe(0);
  act(() => jest.advanceTimersByTime(1));
  expect(app.current.quota.left).toBe(3);
});

test('it returns after a night in the background, when no timer runs', async () => {
  const app = await spentAt('Europe/Berlin', '2027-01-10T23:00+01:00');
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await returnToApp();
  expect(app.current.quota.left).toBe(3);
});

test.each([
  ['America/Los_Angeles', 0],
  ['Asia/Tokyo', 3],
])('an evening flight from Berlin to %s leaves %i', async (zone, left) => {
  const app = await spentAt('Europe/Berlin', '2027-01-10T20:00+01:00');
  setTimeZone(zone);
  act(() => jest.advanceTimersByTime(60_000));
  expect(app.current.quota.left).toBe(left);
});

test('a local date that recurs after travel to the west keeps its count', async () => {
  const app = await spentAt('Asia/Tokyo', '2027-01-10T23:00+09:00');
  jest.setSystemTime(Date.parse('2027-01-11T01:00+09:00'));
  await act(countComparison);

  setTimeZone('America/Los_Angeles');
  await returnToApp();

  expect(app.current.quota.left).toBe(0);
});

test('a comparison on a recurring date does not reset the count of the following date', async () => {
  const app = await spentAt('Asia/Tokyo', '2027-01-11T01:00+09:00');
  setTimeZone('America/Los_Angeles');
  await act(countComparison);

  jest.setSystemTime(Date.parse('2027-01-11T09:00-08:00'));
  await returnToApp();

  expect(app.current.quota.left).toBe(0);
});

test('in any zone, each calendar day grants its first three attempts and no more', async () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const starts = fc.date({ min: new Date('2024-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  const pauses = fc.array(fc.nat(10 * HOUR_MS), { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(zones, starts, pauses, async (timeZone, start, waits) => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: start });
    await useUsageStore.setState(useUsageStore.getInitialState());
    const calendar = new Intl.DateTimeFormat('en', { timeZone });
    const attempts = {};
    for (const wait of waits) {
      jest.setSystemTime(Date.now() + wait);
      const day = calendar.format(Date.now());
      attempts[day] = (attempts[day] ?? 0) + 1;
      const isGranted = countRemainingComparisons(useUsageStore.getState(), readClock().today) > 0;
      expect(isGranted).toBe(attempts[day] <= 3);
      if (isGranted) await countComparison();
    }
  });
  await fc.assert(property, { seed: 1 });
});
