export type PurchaseResult = { ok: true } | { cancelled: true };

/** Every call rejects with a `BillingError` and nothing else. */
export interface Billing {
  /** The price as the store words it, in the buyer's currency. */
  getProduct(): Promise<{ price: string }>;
  purchase(): Promise<PurchaseResult>;
  /** `mayPrompt` is for the owner's own tap: the store may then ask for a password. */
  restore(options?: { mayPrompt?: boolean }): Promise<{ isPro: boolean }>;
}

/** A "pending" purchase awaits a parent's approval or a payment in cash, and may complete days later. */
export class BillingError extends Error {
  constructor(
    readonly code: "unavailable" | "pending",
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
