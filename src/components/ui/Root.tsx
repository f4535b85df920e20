import { useState, type ReactNode } from 'react';

import { useLocale } from '@/i18n';
import { themedStyles } from '@/theme';

import { LiveRegion } from './announce';
import { ConfirmHost } from './confirm';
import { DirectedView } from './DirectedView';
import { AppWidthContext } from './Overlay';
import { ToastHost } from './toast';

/** Sets the layout direction for all screens, and hosts the toast, the confirmation dialog and the live region. */
export function Root({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { direction, language } = useLocale();
  const [width, setWidth] = useState<number>();

  return (
    <AppWidthContext value={width}>
      <DirectedView
        testID="app-root"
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
