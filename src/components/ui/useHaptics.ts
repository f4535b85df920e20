import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';

const FELT = {
  tick: (): void => void selectionAsync(),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
};

const STILL: typeof FELT = { tick: () => {}, success: () => {} };

/** Small taps from the phone, left out for those who have asked for less motion. */
export const useHaptics = () => (useReducedMotion() ? STILL : FELT);
