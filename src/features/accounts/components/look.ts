import type { AccountKind } from "@/ledger/accounts/model";
import type { IconName } from "@/shared/components";

export const KIND_ICONS: Record<AccountKind, IconName> = { cash: "cash", bank: "bank-outline" };
export const COUNT_ICONS: Record<AccountKind, IconName> = { cash: "cash-register", bank: "bank-check" };
