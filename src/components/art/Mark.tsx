import { Image } from 'expo-image';
import { View } from 'react-native';

import { palette } from '@/theme/colors';

/** The corners that iOS gives an icon. */
const ROUNDED = 0.225;

/** The app's icon, drawn from the same file. */
export function Mark({ side }: { side: number }) {
  return (
    <View aria-hidden style={{ borderRadius: side * ROUNDED, backgroundColor: palette.coral400 }}>
      <Image
        source={require('../../../assets/mark.svg')}
        accessibilityLabel=""
        style={{ width: side, height: side }}
      />
    </View>
  );
}
