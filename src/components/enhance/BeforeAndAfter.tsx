import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Icon, Pill, Thumbnail } from '@/components/ui';
import { useLocale } from '@/i18n';
import { radius, size, space, themedStyles, useTheme } from '@/theme';

import { useDivider } from './useDivider';

interface BeforeAndAfterProps {
  beforeUri: string;
  afterUri: string;
  width: number;
}

export function BeforeAndAfter({ beforeUri, afterUri, width }: BeforeAndAfterProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const { share, percent, gesture, controls } = useDivider(width);

  const before = { uri: beforeUri, label: t('enhance.before'), variant: 'badge' } as const;
  const after = { uri: afterUri, label: t('enhance.after'), variant: 'accent' } as const;
  const [left, right] = isRtl ? [after, before] : [before, after];

  // The left photo's window slides one way and the photo the other, so a drag lays nothing out again.
  const x = useDerivedValue(() => width * (isRtl ? 1 - share.get() : share.get()));
  const windowShift = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() - width }] }));
  const photoShift = useAnimatedStyle(() => ({ transform: [{ translateX: width - x.get() }] }));
  const dividerShift = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() - size.touch / 2 }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...controls}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('enhance.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={t('enhance.sliderValue', { before: percent, after: 100 - percent })}
        style={styles.slider}
      >
        <Thumbnail uri={right.uri} style={[styles.photo, styles.rightPhoto]}>
          <Pill label={right.label} variant={right.variant} small />
        </Thumbnail>
        <Animated.View style={[styles.window, windowShift]}>
          <Animated.View style={[StyleSheet.absoluteFill, photoShift]}>
            <Thumbnail uri={left.uri} style={styles.photo}>
              <Pill label={left.label} variant={left.variant} small />
            </Thumbnail>
          </Animated.View>
        </Animated.View>
        <Animated.View testID="divider" style={[styles.divider, dividerShift]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon name="code" size={22} color={colors.onPhotoPill} />
          </View>
          <View style={styles.line} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  slider: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radius.photo },
  window: { position: 'absolute', inset: 0, overflow: 'hidden' },
  photo: {
    flex: 1,
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
  rightPhoto: { alignItems: 'flex-end' },
  divider: { position: 'absolute', start: 0, width: size.touch, height: '100%', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.photoPill, boxShadow: shadows.card },
  handle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.photoPill,
    boxShadow: shadows.floating,
  },
}));
