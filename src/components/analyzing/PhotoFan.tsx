import { View } from 'react-native';

import { Thumbnail } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';
import { SUNSET } from '@/theme/art';

/** `offset` runs from −1 for the leftmost card to 1 for the rightmost. */
const getCardTransform = (offset: number) => [
  { translateX: offset * 68 },
  { rotate: `${offset * 10}deg` },
  { scale: 1 - Math.abs(offset) * 0.14 },
];

/** Renders the first two or three `uris` as overlapping cards. It is static, to leave the CPU to decoding. */
export function PhotoFan({ uris }: { uris: string[] }) {
  const styles = useStyles();
  const offsets = uris.length > 2 ? [-1, 1, 0] : [-0.6, 0.6];

  return (
    <View aria-hidden style={styles.container}>
      {offsets.map((offset, index) => (
        <View key={offset} style={[styles.card, { transform: getCardTransform(offset) }]}>
          <Thumbnail uri={uris.at(index)} style={styles.photo} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  container: { flexGrow: 1, minHeight: 168, maxHeight: 280, alignItems: 'center', justifyContent: 'center' },
  card: {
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
