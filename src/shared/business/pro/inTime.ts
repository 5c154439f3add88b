import { BillingError } from "@/services/billing/types";

const PATIENCE_MS = 15_000;

/** Gives up waiting for the store. The call itself goes on, since a purchase cannot be called off. */
export function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError("unavailable")), PATIENCE_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
