export interface Usage {
  /** YYYY-MM-DD on the phone's own calendar. */
  dateLocal: string;
  comparisonsUsed: number;
}

/** Usage on the last two dates in use. Travel to the west can make a local date occur twice. */
export interface UsageLog extends Usage {
  previous?: Usage;
}

export const ENTITLEMENT_STATUSES = ['none', 'active', 'expired', 'invalid'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

/** The last answer about the licence. Its `licenseKey` stands apart, in secure storage. */
export interface Entitlement {
  status: EntitlementStatus;
  lastCheckedAt: string | null;
  validUntil: string | null;
}
