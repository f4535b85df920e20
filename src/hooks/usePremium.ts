import { useServices } from '@/services/context';
import { grantsPremium } from '@/services/license';
import { useClockStore } from '@/store/clockStore';
import { activateLicense, useEntitlementStore } from '@/store/entitlementStore';

export function useIsPremium(): boolean {
  const entitlement = useEntitlementStore();
  return useClockStore(({ now }) => grantsPremium(entitlement, now));
}

export function usePremium() {
  const services = useServices();
  const { status, validUntil } = useEntitlementStore();
  return {
    isPremium: useIsPremium(),
    /** The provider's last answer. `active` without `isPremium` means that it is too old to trust. */
    status,
    validUntil,
    canPurchase: services.entitlement !== undefined,
    activate: (key: string) => activateLicense(services, key),
    startCheckout: async (email: string) => services.entitlement?.startCheckout(email.trim()),
  };
}
