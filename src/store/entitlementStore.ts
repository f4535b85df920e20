import { z } from 'zod';

import { askProvider, cleanLicenseKey, isCheckDue } from '@/services/license';
import type { LicenseCheck, Services } from '@/services/types';
import { ENTITLEMENT_STATUSES, type Entitlement } from '@/types';
import { logFailure } from '@/utils/logFailure';

import { readClock } from './clockStore';
import { createPersistedStore } from './persisted';

const KEY_SECRET = 'licenseKey';

export const useEntitlementStore = createPersistedStore<Entitlement>(
  'entitlement',
  z.object({
    status: z.enum(ENTITLEMENT_STATUSES).catch('none'),
    lastCheckedAt: z.iso.datetime().nullable().catch(null),
    validUntil: z.iso.datetime({ offset: true }).nullable().catch(null),
  }),
);

async function accept({ status, validUntil }: LicenseCheck) {
  const lastCheckedAt = new Date(readClock().now).toISOString();
  await useEntitlementStore.setState({ status, validUntil, lastCheckedAt });
}

export type ActivationOutcome = LicenseCheck['status'] | 'unanswered';

/** Checks a key that the user entered. Only an active one replaces what is stored. Rejects if not saved. */
export async function activateLicense(
  { entitlement, secrets }: Services,
  text: string,
): Promise<ActivationOutcome> {
  const key = cleanLicenseKey(text);
  if (key === '') return 'invalid';
  const check = entitlement && (await askProvider(entitlement, key).catch(logFailure('The licence check')));
  if (!check) return 'unanswered';
  if (check.status === 'active') {
    await secrets.set(KEY_SECRET, key);
    await accept(check);
  }
  return check.status;
}

/** Asks about the stored key, if the last answer is a day old. With no answer it rejects, changing nothing. */
export async function recheckLicense({ entitlement, secrets }: Services): Promise<void> {
  const before = useEntitlementStore.getState();
  if (!entitlement || !isCheckDue(before, readClock().now)) return;
  const key = await secrets.get(KEY_SECRET);
  const check = key === null ? null : await askProvider(entitlement, key);
  // The user may have entered another key meanwhile.
  if (useEntitlementStore.getState() !== before) return;
  if (check) await accept(check);
  else if (before.status !== 'none')
    await useEntitlementStore.setState(useEntitlementStore.getInitialState());
}
