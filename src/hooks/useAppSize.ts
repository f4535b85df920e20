import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppWidthContext } from '@/components/ui/Overlay';

/** From this text scale on, two labels no longer fit side by side on a small phone. */
const LARGE_TEXT_SCALE = 1.3;

/** The app's own size in points, which in a wide browser window is narrower than the window. */
export function useAppSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: use(AppWidthContext) ?? width, height, isTextLarge: fontScale >= LARGE_TEXT_SCALE };
}
