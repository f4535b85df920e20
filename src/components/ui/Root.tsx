import { useState, type ReactNode } from 'react';

import { useLocale } from '@/i18n';
import { themedStyles } from '@/theme';

import { LiveRegion } from './announce';
import { ConfirmHost } from './confirm';
import { DirectedView } from './DirectedView';
import { AppWidthContext } from './Overlay';
import { ToastHost } from './toast';

/** The surface under every screen: it sets the direction, and hosts what floats above them. */
export function Root({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { direction, language } = useLocale();
  const [width, setWidth] = useState<number>();

  return (
    <AppWidthContext value={width}>
      <DirectedView
        direction={direction}
        lang={language}
        style={styles.root}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
        <ToastHost />
        <ConfirmHost />
        <LiveRegion />
      </DirectedView>
    </AppWidthContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
