import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, EmptyState, Root, Screen } from '@/components/ui';
import { useLocale } from '@/i18n';
import { useTheme } from '@/theme';

export default function RootLayout() {
  const { scheme, colors } = useTheme();
  const { direction } = useLocale();
  const isReducedMotion = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}>
      <LocaleProvider direction={direction}>
        <Root>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Stack
            screenOptions={{
              headerShown: false,
              animation: isReducedMotion ? 'fade' : 'default',
              // On by default from iOS 26, where it would compete with the horizontal drags on photos.
              fullScreenGestureEnabled: false,
            }}
          />
        </Root>
      </LocaleProvider>
    </ThemeProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Root>
      <Screen footer={<Button icon="refresh" label={t('common.retry')} onPress={retry} />}>
        <EmptyState icon="alert" title={t('crash.title')} message={t('crash.message')} />
      </Screen>
    </Root>
  );
}
