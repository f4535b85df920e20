import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Thumbnail } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';
import { SUNSET } from '@/theme/art';

const BREATH_MS = 1100;

/** The first of the chosen photos, fanning gently in and out while they are compared. */
export function PhotoFan({ uris }: { uris: string[] }) {
  const styles = useStyles();
  const spread = useSharedValue(0.7);
  useEffect(() => spread.set(withRepeat(withTiming(1, { duration: BREATH_MS }), -1, true)), [spread]);
  const leans = uris.length > 2 ? [-1, 1, 0] : [-0.6, 0.6];

  return (
    <View aria-hidden style={styles.fan}>
      {leans.map((lean, index) => (
        <Leaf key={lean} uri={uris.at(index)} lean={lean} spread={spread} />
      ))}
    </View>
  );
}

function Leaf({ uri, lean, spread }: { uri: string | undefined; lean: number; spread: SharedValue<number> }) {
  const styles = useStyles();
  const pose = useAnimatedStyle(() => ({
    transform: [
      { translateX: lean * spread.get() * 72 },
      { rotate: `${lean * spread.get() * 11}deg` },
      { scale: 1 - Math.abs(lean) * 0.14 },
    ],
  }));
  return (
    <Animated.View style={[styles.leaf, pose]}>
      <Thumbnail uri={uri} style={styles.photo} />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  fan: { flexGrow: 1, minHeight: 168, maxHeight: 280, alignItems: 'center', justifyContent: 'center' },
  leaf: {
    position: 'absolute',
    height: '88%',
    aspectRatio: 4 / 5,
    padding: space.xs,
    borderRadius: radius.photo,
    backgroundColor: SUNSET.paper,
    boxShadow: shadows.floating,
  },
  photo: { flex: 1, borderRadius: radius.sheet },
}));
