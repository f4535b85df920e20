import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomFade, Icon, IconDisc, Tappable } from '@/components/ui';
import { radius, size, space, themedStyles } from '@/theme';

const TABS = [
  { name: 'index', label: 'home.title', icon: 'home' },
  { name: 'history', label: 'history.title', icon: 'time' },
  { name: 'settings', label: 'settings.title', icon: 'settings' },
] as const;

/** iOS has no trait for the `tab` role, so VoiceOver would not announce a tab as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const useBarBottom = () => Math.max(size.pageMargin, useSafeAreaInsets().bottom + space.xs);

/** How far from the bottom edge content must end to be clear of the bar. */
export const useTabBarClearance = (): number => useBarBottom() + size.tabBar + space.md;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const bottom = useBarBottom();
  const clearance = useTabBarClearance();

  return (
    <>
      <BottomFade style={{ bottom: 0, height: clearance }} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {TABS.map(({ name, label, icon }) => {
          const isActive = state.routes[state.index].name === name;
          return (
            <Tappable
              key={name}
              role={TAB_ROLE}
              aria-label={t(label)}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(label)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isActive ? (
                <IconDisc icon={icon} side={size.touch} strong />
              ) : (
                <Icon name={`${icon}-outline`} size={24} tone="textSecondary" />
              )}
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, shadows, scheme }) => ({
  bar: {
    position: 'absolute',
    start: size.pageMargin,
    end: size.pageMargin,
    height: size.tabBar,
    flexDirection: 'row',
    borderRadius: radius.pill,
    // A shadow hardly shows on a dark page, so there the bar is lighter than the cards under it.
    backgroundColor: scheme === 'dark' ? colors.fill : colors.card,
    boxShadow: `${shadows.card}, ${shadows.floating}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
