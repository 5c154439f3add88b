export type PurchaseResult = { ok: true } | { cancelled: true };

/** Every call rejects with a `BillingError` and nothing else. */
export interface Billing {
  /** The price as the store words it, in the buyer's currency. */
  getProduct(): Promise<{ price: string }>;
  purchase(): Promise<PurchaseResult>;
  /** Never prompts, so it can run when the app comes forward. */
  restore(): Promise<{ isPro: boolean }>;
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
