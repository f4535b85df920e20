import { View, type ViewProps } from 'react-native';

import type { Direction } from '@/i18n';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web resolves start and end from this, as phones do from the `direction` style. */
    dir?: Direction;
    /** Tells a browser which voice to read with, and which forms of Han characters to draw. */
    lang?: string;
  }
}

/** Lays its children out in one direction. Photos, and what is drawn on them, go in an "ltr" one. */
export function DirectedView({ direction, style, ...props }: ViewProps & { direction: Direction }) {
  return <View {...props} dir={direction} style={[style, { direction }]} />;
}
