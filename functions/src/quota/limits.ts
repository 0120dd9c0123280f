/** Calls of one function on one UTC date. */
export interface QuotaLimits {
  /** For a guest's install or an account. */
  perCaller: number;
  perPlusAccount: number;
  perAddress: number;
  allGuests: number;
  allAccounts: number;
}

export const DEFAULT_QUOTA_LIMITS: QuotaLimits = {
  perCaller: 1000,
  perPlusAccount: 3000,
  perAddress: 10_000,
  allGuests: 30_000,
  allAccounts: 100_000,
};
