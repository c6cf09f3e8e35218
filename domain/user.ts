export interface Entitlement {
  live: boolean;
  expiresAt: number | null;
}

export interface Preferences {
  /** Null until the user has answered. */
  hasAiConsent: boolean | null;
}

/** Document `users/{userId}`. The owner writes `preferences`; the server writes the rest. */
export interface User {
  id: string;
  createdAt: number;
  creditBalance: number;
  entitlement: Entitlement;
  preferences: Preferences;
  /** Increases at each "Delete all media". Data and requests of an earlier epoch are void. */
  mediaEpoch: number;
  isDeletingMedia: boolean;
  /** Set by "Delete all media"; cleared when the user next starts a curation. */
  isAutoCurationPaused: boolean;
  deletedAt: number | null;
}

export function isSubscribed(entitlement: Entitlement, now: number): boolean {
  return entitlement.live && (entitlement.expiresAt === null || entitlement.expiresAt > now);
}
