import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

interface ColumnOptions {
  maxColumns: number;
  gap: number;
  /** Reduces the column count as `fontScale` grows, so that each cell stays wide enough for its text. */
  hasText?: boolean;
}

/** Divides a view into equal columns. `cellWidth` is 0 until the view has been measured. */
export function useColumns({ maxColumns, gap, hasText }: ColumnOptions) {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const columns = hasText && fontScale > 1 ? Math.max(1, Math.floor(maxColumns / fontScale)) : maxColumns;
  return {
    columns,
    cellWidth: Math.max(0, Math.floor((width - gap * (columns - 1)) / columns)),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A screen that the navigator has hidden measures 0.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
