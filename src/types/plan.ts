export interface Usage {
  /** YYYY-MM-DD on the phone's own calendar. */
  dateLocal: string;
  comparisonsUsed: number;
}

export const ENTITLEMENT_STATUSES = ['none', 'active', 'expired', 'invalid'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

/** The last answer about the licence. Its `licenseKey` stands apart, in secure storage. */
export interface Entitlement {
  status: EntitlementStatus;
  lastCheckedAt: string | null;
  validUntil: string | null;
}
