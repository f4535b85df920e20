import { useState, type ReactNode } from 'react';

import { useLocale } from '@/i18n';
import { themedStyles } from '@/theme';

import { ConfirmHost } from './confirm';
import { DirectedView } from './DirectedView';
import { AppWidthContext } from './Overlay';
import { ToastHost } from './toast';

/** Sets the layout direction for all screens, and hosts the toast and the confirmation dialog. */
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
      </DirectedView>
    </AppWidthContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
