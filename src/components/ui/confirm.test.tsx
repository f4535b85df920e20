import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showLanguage } from '@/i18n';

import { confirm, ConfirmHost } from './confirm';

const QUESTION = { title: 'Delete this?', message: 'It cannot be undone.', confirmLabel: 'Delete' };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
/** VoiceOver's escape gesture on iOS, and the Back button on Android. */
const DISMISS_EVENT = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';

let isConfirmed;

beforeEach(() => {
  showLanguage('en');
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ConfirmHost />
    </SafeAreaInsetsContext>,
  );
  act(() => {
    isConfirmed = confirm(QUESTION);
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (name, expected) => {
  fireEvent.press(screen.getByRole('button', { name }));

  await expect(isConfirmed).resolves.toBe(expected);
});

test(`${DISMISS_EVENT} resolves to false`, async () => {
  fireEvent(screen.getByText(QUESTION.title), DISMISS_EVENT);

  await expect(isConfirmed).resolves.toBe(false);
});
