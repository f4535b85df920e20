import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useLaunch } from '@/hooks/useLaunch';
import { useSystemLanguage } from '@/hooks/useSystemLanguage';
import { directionOf, showLanguage, useShownLanguage } from '@/i18n';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { useSettingsStore } from '@/store/settingsStore';
import { ThemeContext, THEMES } from '@/theme';
import { FONTS } from '@/theme/fonts';
import { logFailure } from '@/utils/logFailure';

/** Keeps the language and the layout's direction in step with the settings. True once a catalog is loaded. */
function useLanguage({ system }: Services, isLaunched: boolean): boolean {
  const systemLanguage = useSystemLanguage();
  const language = useSettingsStore((settings) => settings.language) ?? systemLanguage;
  useEffect(() => {
    if (!isLaunched) return;
    showLanguage(language);
    system.setDirection(directionOf(language)).catch(logFailure('Changing the layout direction'));
  }, [isLaunched, language, system]);
  return useShownLanguage() !== undefined;
}

/** Returns the theme for the `appearance` setting, and applies that setting to the system's own UI. */
function useSelectedTheme({ system }: Services) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSettingsStore((settings) => settings.appearance);
  useEffect(() => system.setAppearance(appearance), [system, appearance]);
  return THEMES[appearance === 'system' ? systemScheme : appearance];
}

/** Renders null, which keeps the splash screen visible, until the settings, fonts and catalog are loaded. */
export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  const hasLanguage = useLanguage(services, useLaunch(services));
  const theme = useSelectedTheme(services);
  // If a font fails to load, text falls back to the system font.
  const [hasFonts, fontError] = useFonts(FONTS);
  if (!hasLanguage || !(hasFonts || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
