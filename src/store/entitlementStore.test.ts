import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { compare, launchApp, returnToApp } from '../../test/phone/app';
import { addToLibrary, device } from '../../test/phone/device';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const KEY = 'ABCD-1234';

const checkLicense = jest.fn();
const open = () => launchApp({ entitlement: { checkLicense, startCheckout: jest.fn() } });
const activate = (app, key = KEY) => act(() => app.current.premium.activate(key));

async function paidUp() {
  const app = await open();
  await activate(app);
  return app;
}

function moveClock(ms) {
  jest.useFakeTimers({ now: Date.now() + ms });
}

async function isPremiumAfter(ms) {
  moveClock(ms);
  return (await open()).current.premium.isPremium;
}

beforeEach(() => {
  checkLicense.mockImplementation(async (key) => ({
    status: key === KEY ? 'active' : 'invalid',
    validUntil: null,
  }));
});

describe('entering a key', () => {
  test('ignores what pasting adds, and stores it securely only', async () => {
    const app = await open();
    expect(await activate(app, ' \u200eABCD-\r\n12 34\u00a0\n')).toBe('active');
    expect(app.current.premium).toMatchObject({ isPremium: true, status: 'active' });
    expect([...device.secrets.values()]).toEqual([KEY]);
    expect([...device.storage].join()).not.toContain(KEY);
  });

  test('unlocks nine photos, and spends no free comparison', async () => {
    const app = await paidUp();
    expect(await compare(app, addToLibrary(...Array(9).fill({})))).toMatchObject({ photoCount: 9 });
    expect(app.current.quota.left).toBe(3);
  });

  test('that is mistyped leaves the working one in place', async () => {
    expect(await activate(await paidUp(), 'ABCD-1243')).toBe('invalid');
    expect(await isPremiumAfter(DAY_MS)).toBe(true);
  });

  test('is unanswered, not invalid, when the provider fails or hangs', async () => {
    moveClock(0);
    const app = await open();
    checkLicense.mockRejectedValueOnce(new Error('offline')).mockReturnValueOnce(new Promise(() => {}));
    expect(await activate(app)).toBe('unanswered');
    const hanging = app.current.premium.activate(KEY);
    act(() => jest.advanceTimersByTime(30_000));
    expect(await hanging).toBe('unanswered');
    expect(app.current.premium.status).toBe('none');
  });

  test('is not offered in a build with no provider', async () => {
    expect((await launchApp()).current.premium).toMatchObject({ canPurchase: false, isPremium: false });
  });
});

describe('the recheck', () => {
  test('comes at most once in 24 hours, at launch or on a return', async () => {
    moveClock(0);
    await paidUp();
    expect(await isPremiumAfter(DAY_MS - 1)).toBe(true);
    expect(checkLicense).toHaveBeenCalledTimes(1);
    expect(await isPremiumAfter(1)).toBe(true);
    await returnToApp();
    expect(checkLicense).toHaveBeenCalledTimes(2);
    jest.setSystemTime(Date.now() + DAY_MS);
    await returnToApp();
    expect(checkLicense).toHaveBeenCalledTimes(3);
  });

  test.each(['expired', 'invalid'])('that says %s ends Premium and keeps the history', async (status) => {
    const { id } = await compare(await paidUp());
    checkLicense.mockResolvedValue({ status, validUntil: null });
    moveClock(DAY_MS);
    expect((await open()).current).toMatchObject({
      premium: { isPremium: false, status },
      history: { ids: [id] },
    });
  });

  test('may go unanswered for 7 days, and an answer then brings Premium back', async () => {
    moveClock(0);
    await paidUp();
    checkLicense.mockRejectedValue(new Error('offline'));
    expect(await isPremiumAfter(7 * DAY_MS)).toBe(true);
    expect(await isPremiumAfter(1)).toBe(false);
    checkLicense.mockResolvedValue({ status: 'active', validUntil: null });
    expect(await isPremiumAfter(1)).toBe(true);
  });

  test('is needed at once when the clock was set back by more than a correction', async () => {
    await paidUp();
    checkLicense.mockRejectedValueOnce(new Error('offline'));
    expect(await isPremiumAfter(-60_000)).toBe(true);
    expect(await isPremiumAfter(-30 * DAY_MS)).toBe(false);
    expect(await isPremiumAfter(0)).toBe(true);
  });

  test('is awaited before a licence past its date ends, since it may have been renewed', async () => {
    checkLicense.mockResolvedValue({
      status: 'active',
      validUntil: new Date(Date.now() + HOUR_MS).toISOString(),
    });
    await paidUp();
    checkLicense.mockRejectedValue(new Error('offline'));
    expect(await isPremiumAfter(2 * HOUR_MS)).toBe(true);
    expect(await isPremiumAfter(DAY_MS)).toBe(false);
  });

  test('finds no licence where the key is gone, and one where only the key survived', async () => {
    await paidUp();
    const { secrets } = device;
    device.secrets = new Map();
    expect(await isPremiumAfter(DAY_MS)).toBe(false);
    Object.assign(device, { secrets, storage: new Map() });
    expect(await isPremiumAfter(0)).toBe(true);
  });
});
