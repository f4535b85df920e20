import { REQUEST_TIMEOUT_MS } from '@winnow/contract';

import type { Entitlement } from '@/types';

import type { EntitlementService, LicenseCheck } from './types';

const HOUR_MS = 3_600_000;
const RECHECK_AFTER_MS = 24 * HOUR_MS;
const OFFLINE_GRACE_MS = 7 * 24 * HOUR_MS;
/** A clock may be corrected by this much. Set back further, it no longer tells how old a check is. */
const CLOCK_SLACK_MS = HOUR_MS;

function ageOfCheck({ lastCheckedAt }: Entitlement, now: number): number {
  if (lastCheckedAt === null) return Infinity;
  const age = now - Date.parse(lastCheckedAt);
  return age < -CLOCK_SLACK_MS ? Infinity : age;
}

export const isCheckDue = (entitlement: Entitlement, now: number): boolean =>
  ageOfCheck(entitlement, now) >= RECHECK_AFTER_MS;

export function grantsPremium(entitlement: Entitlement, now: number): boolean {
  if (entitlement.status !== 'active') return false;
  const hasEnded = entitlement.validUntil !== null && Date.parse(entitlement.validUntil) <= now;
  // A subscription renews as it ends, so it is believed until the app may ask again.
  return hasEnded ? !isCheckDue(entitlement, now) : ageOfCheck(entitlement, now) <= OFFLINE_GRACE_MS;
}

/** Drops the spaces, line breaks and invisible marks that a key picks up in an e-mail. */
export const cleanLicenseKey = (text: string): string =>
  text.replace(/[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, '');

/** Rejects if the provider fails, or stays silent for as long as any other request may. */
export function askProvider(provider: EntitlementService, key: string): Promise<LicenseCheck> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The licence check timed out.')), REQUEST_TIMEOUT_MS);
    provider
      .checkLicense(key)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
