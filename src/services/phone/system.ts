import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo, Appearance, I18nManager } from 'react-native';

import type { System } from '../types';

/** Holds the direction that the last reload was for, so that a reload that fails to apply it cannot loop. */
const RELOADED_FOR = 'winnow/reloadedFor';

export const system: System = {
  async setDirection(direction) {
    const isRtl = direction === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) {
      await AsyncStorage.removeItem(RELOADED_FOR);
    } else if ((await AsyncStorage.getItem(RELOADED_FOR)) !== direction) {
      await AsyncStorage.setItem(RELOADED_FOR, direction);
      await reloadAppAsync('The layout direction changed');
    }
  },
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  openSettings,
};
