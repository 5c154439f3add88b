import { requireOptionalNativeModule } from "expo";
import { platformBilling, type StoreBillingModule } from "./platformStore";
import type { Billing } from "./types";

export const billing: Billing = platformBilling(
  requireOptionalNativeModule<StoreBillingModule>("StoreBilling"),
);
