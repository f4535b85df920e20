import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

interface Columns {
  most: number;
  gap: number;
  /** Cells that hold words get wider, and so fewer, as the user's text size grows. */
  holdsText?: boolean;
}

/** Divides a view into equal columns. `cellWidth` is 0 until the view has been measured. */
export function useColumns({ most, gap, holdsText }: Columns) {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const columns = holdsText && fontScale > 1 ? Math.max(1, Math.floor(most / fontScale)) : most;
  return {
    columns,
    cellWidth: Math.max(0, Math.floor((width - gap * (columns - 1)) / columns)),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A browser measures a covered screen as empty.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
