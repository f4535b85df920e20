import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useLocale } from '@/i18n';
import { space, themedStyles } from '@/theme';

import { DirectedView } from './DirectedView';

/** A modal covers the window, which can be wider than the app. */
export const AppWidthContext = createContext<number | undefined>(undefined);

interface LayerProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function ModalLayer({ visible, label, onClose, children }: LayerProps) {
  const isStill = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function WindowLayer({ visible, children }: LayerProps) {
  if (!visible) return null;
  return (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

// iOS drops a Modal that opens while another, or the photo picker, is still closing.
const Layer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;

/** Dims the app and holds focus. A tap outside, Android's Back, Escape and VoiceOver's scrub close it. */
export function Overlay({
  placement,
  children,
  ...layer
}: LayerProps & { placement: 'center' | 'flex-end' }) {
  const styles = useStyles();
  const { direction, language } = useLocale();
  const insets = useSafeAreaInsets();
  const maxWidth = use(AppWidthContext);

  return (
    <Layer {...layer}>
      <GestureHandlerRootView>
        <DirectedView
          direction={direction}
          lang={language}
          onAccessibilityEscape={layer.onClose}
          style={[styles.stage, { maxWidth, justifyContent: placement, paddingTop: insets.top + space.xxl }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => layer.onClose()}
          />
          {children}
        </DirectedView>
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, width: '100%', alignSelf: 'center', overflow: 'hidden', backgroundColor: colors.scrim },
}));
