import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { duration, radius, size, space, themedStyles } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Points: the sheet rises this far as it appears, and closes when it is pulled as far down. */
const TRAVEL = 80;

export function Sheet({ visible, ...panel }: SheetProps) {
  return (
    <Overlay visible={visible} label={panel.title} placement="flex-end" onClose={panel.onClose}>
      <Panel {...panel} />
    </Overlay>
  );
}

function Panel({ title, onClose, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(TRAVEL);
  useEffect(() => drop.set(withTiming(0, { duration: duration.calm })), [drop]);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const pull = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > TRAVEL) scheduleOnRN(onClose);
      else drop.set(withTiming(0, { duration: duration.quick }));
    });

  return (
    <Animated.View style={[styles.panel, position]}>
      <GestureDetector gesture={pull}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.top}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" variant="plain" label={t('common.close')} onPress={() => onClose()} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  handle: {
    width: 36,
    height: space.xs,
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingStart: size.pageMargin, paddingEnd: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: size.pageMargin, paddingTop: space.xs },
}));
