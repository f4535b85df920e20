import type { Services } from '@/services/types';

import { LocalAdSlot } from './LocalAdSlot';
import { localEntitlement } from './localEntitlement';

/** Each is the local one, unless its setting is `none`. */
export const providers: Pick<Services, 'entitlement' | 'AdSlot'> = {
  entitlement: process.env.EXPO_PUBLIC_LICENSE_PROVIDER === 'none' ? undefined : localEntitlement,
  AdSlot: process.env.EXPO_PUBLIC_AD_PROVIDER === 'none' ? undefined : LocalAdSlot,
};
