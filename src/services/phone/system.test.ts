import { beforeEach, expect, jest, test } from '@jest/globals';
import { reloadAppAsync } from 'expo';
import { Appearance, I18nManager } from 'react-native';

import { system } from './system';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-linking', () => ({}));

beforeEach(() => {
  reloadAppAsync.mockReset();
  Object.assign(I18nManager, { isRTL: false, allowRTL: jest.fn(), forceRTL: jest.fn() });
});

test('the app reloads for each change of direction, and only then', async () => {
  reloadAppAsync.mockImplementation(() => ([I18nManager.isRTL] = I18nManager.forceRTL.mock.lastCall));
  for (const direction of ['ltr', 'rtl', 'rtl', 'ltr', 'ltr', 'rtl']) {
    await system.setDirection(direction);
    expect(I18nManager.isRTL).toBe(direction === 'rtl');
    expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(direction === 'rtl');
  }
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});

test('a reload that fails to change the direction is not repeated', async () => {
  await system.setDirection('rtl');
  await system.setDirection('rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the appearance %s sets the native colour scheme to %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
