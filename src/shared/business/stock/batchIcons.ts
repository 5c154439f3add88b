import type { BatchKind } from "@/ledger/stock/model";
import type { IconName } from "@/shared/components";

export const BATCH_ICONS: Record<BatchKind, IconName> = {
  entry: "tray-arrow-down",
  transfer: "swap-horizontal",
  count: "clipboard-check-outline",
  spoilage: "package-variant-closed-remove",
  ownUse: "home-outline",
  correction: "tune-variant",
};
