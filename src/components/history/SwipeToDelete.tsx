import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Tappable, useHaptics } from '@/components/ui';
import { useLocale } from '@/i18n';
import { duration, radius, space, themedStyles, useTheme } from '@/theme';

interface SwipeToDeleteProps {
  /** If the row is still there when this settles, it slides back. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

const BUTTON_WIDTH = 80;
/** As in the systems' mail apps, a swipe across half the row needs no further tap. */
const DELETING_SHARE = 0.5;
const SLIDE = { duration: duration.quick };

/** Gesture Handler's own Swipeable mirrors only through I18nManager, which browsers lack. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const towardsStart = useLocale().isRtl ? 1 : -1;
  const [isOpen, setOpen] = useState(false);
  const width = useSharedValue(0);
  const uncovered = useSharedValue(0);

  function close() {
    uncovered.set(withTiming(0, SLIDE, (isDone) => isDone && scheduleOnRN(setOpen, false)));
  }

  function remove() {
    haptics.tick();
    uncovered.set(withTiming(width.get(), SLIDE));
    void onDelete().then(close);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-space.md, space.md])
    .failOffsetY([-space.md, space.md])
    .onStart(() => scheduleOnRN(setOpen, true))
    .onChange(({ changeX }) => uncovered.set(Math.max(0, uncovered.get() + changeX * towardsStart)))
    .onEnd((_event, isLifted) => {
      if (isLifted && uncovered.get() > width.get() * DELETING_SHARE) scheduleOnRN(remove);
      else if (uncovered.get() > BUTTON_WIDTH / 2) uncovered.set(withTiming(BUTTON_WIDTH, SLIDE));
      else scheduleOnRN(close);
    });
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: uncovered.get() * towardsStart }] }));

  return (
    <View onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}>
      {isOpen && (
        <View style={styles.underside}>
          <Tappable aria-label={t('history.delete')} onPress={remove} style={styles.button}>
            <Icon name="trash" color={colors.onDanger} />
          </Tappable>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={position}>
          {children}
          {isOpen && (
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={close}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  underside: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    borderRadius: radius.list,
    backgroundColor: colors.danger,
  },
  button: { flex: 1, width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
