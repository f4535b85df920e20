import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { EntitlementService } from '@/services/types';

export const localEntitlement: EntitlementService = {
  checkLicense: async (key) => ({ status: key.startsWith('TEST-') ? 'active' : 'invalid', validUntil: null }),

  async startCheckout(email) {
    const origin = Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
    // In a browser this opens a new tab, where expo-linking would leave the app and lose the chosen photos.
    await Linking.openURL(`${origin}/checkout.html?email=${encodeURIComponent(email)}`);
  },
};
