import { BillingError, type Billing } from "./types";

/** The same in App Store Connect and the Play Console. */
const PRO_PRODUCT_ID = "app.offlineledger.pro";

/** What modules/store-billing offers on both phones. A call rejects when the store is unreachable or refuses. */
export interface StoreBillingModule {
  priceOf(productId: string): Promise<string>;
  /** "purchased" means verified, and finished or acknowledged. */
  buy(productId: string): Promise<"purchased" | "cancelled" | "pending">;
  owns(productId: string): Promise<boolean>;
  /** Only on iOS, where it asks for the account's password and then fetches its purchases afresh. */
  sync?(): Promise<void>;
}

async function ownsPro(store: StoreBillingModule, mayPrompt: boolean): Promise<boolean> {
  if (await store.owns(PRO_PRODUCT_ID)) return true;
  if (!mayPrompt || !store.sync) return false;
  await store.sync();
  return store.owns(PRO_PRODUCT_ID);
}

/** `store` is null in a browser and in Expo Go. */
export function platformBilling(store: StoreBillingModule | null): Billing {
  async function ask<Answer>(question: (store: StoreBillingModule) => Promise<Answer>): Promise<Answer> {
    if (!store) throw new BillingError("unavailable");
    try {
      return await question(store);
    } catch (cause) {
      throw new BillingError("unavailable", { cause });
    }
  }

  return {
    getProduct: async () => ({ price: await ask((store) => store.priceOf(PRO_PRODUCT_ID)) }),
    restore: async ({ mayPrompt = false } = {}) => ({
      isPro: await ask((store) => ownsPro(store, mayPrompt)),
    }),
    async purchase() {
      const outcome = await ask((store) => store.buy(PRO_PRODUCT_ID));
      if (outcome === "pending") throw new BillingError("pending");
      return outcome === "purchased" ? { ok: true } : { cancelled: true };
    },
  };
}
