import { router } from "expo-router";
import { recordSale } from "@/ledger/documents/sale";
import { haptics } from "@/services/haptics";
import { toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useLinesProblem } from "@/shared/business/lines";
import { setLastSale } from "@/store/lastSale";
import type { Sale, SaleSheet } from "./useSale";

export interface Checkout {
  /** Saves the sale, or opens the sheet that asks for what it lacks. */
  save: () => void;
  busy: boolean;
}

export function useCheckout(sale: Sale, token: string, open: (sheet: SaleSheet | null) => void): Checkout {
  const { attempt, busy } = useLedgerOperation(recordSale, { token });
  const linesProblem = useLinesProblem(sale.priced);
  const { cart, priced, customer, account, warehouse, paid, onCredit, change } = sale;

  function save(): void {
    if (!priced.inputs) {
      open(null);
      haptics.failure();
      return toast(linesProblem ?? "", { tone: "error" });
    }
    if (sale.problem) return open("payment");
    if (cart.method !== "cash" && !customer) return open("customer");
    if (cart.method !== "credit" && !account) return open("account");
    open(null);
    attempt(
      {
        lines: priced.inputs,
        contactId: customer?.id,
        accountId: cart.method === "credit" ? null : account?.id,
        warehouseId: warehouse?.id,
        date: cart.date ?? undefined,
        paid,
      },
      (issued) => {
        haptics.success();
        setLastSale({
          ...issued,
          change,
          credit: customer && onCredit > 0 ? { amount: onCredit, name: customer.name } : null,
        });
        router.dismissTo("/");
      },
    );
  }

  return { save, busy };
}
