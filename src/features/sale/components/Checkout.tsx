import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Issued } from "@/ledger/documents/issue";
import { recordSale } from "@/ledger/documents/sale";
import { haptics } from "@/services/haptics";
import { useLinesProblem } from "@/shared/business/lines";
import { toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { setLastSale } from "@/store/lastSale";
import { useSale, type Sale } from "../hooks/useSale";
import type { Till, TillSheet } from "../till";

/** The sheet that asks for what a sale still lacks. */
function lackOf({ cart, problem, unpaid, account }: Sale, hasCustomer: boolean): TillSheet | null {
  if (cart.method !== "credit" && !account) return { is: "account" };
  if (problem) return { is: cart.method === "part" ? "split" : "tendered" };
  return !hasCustomer && (unpaid > 0 || cart.method === "credit") ? { is: "customer" } : null;
}

/**
 * Mounted by Save. It waits until every price is known, so a Save straight after a tile is neither dropped nor made
 * at another price. Meanwhile it covers the till, where a change would be lost.
 */
export function Checkout({ till }: { till: Till }): ReactElement {
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const sale = useSale();
  const { store, counter, warehouse, open, setStage } = till;
  const { run } = useLedgerOperation(recordSale, { token: store.getState().token });
  const linesProblem = useLinesProblem(sale.priced);
  const started = useRef(false);

  function stop(message?: string): void {
    setStage("selling");
    if (!message) return;
    haptics.failure();
    toast(message, { tone: "error" });
  }

  function confirm(issued: Issued): void {
    const { tenders, accounts, change, unpaid, fromCredit } = sale;
    haptics.success();
    setLastSale({
      ...issued,
      change,
      fromCredit,
      owed: unpaid - fromCredit,
      customerName: counter.customer?.name ?? null,
      paidInto: accounts.flatMap(({ id, name }) =>
        tenders.flatMap(({ accountId, amount }) => (accountId === id ? [{ name, amount }] : [])),
      ),
    });
    router.dismissTo("/");
  }

  const checkOut = useEffectEvent(() => {
    const { cart, priced, account, tenders, known } = sale;
    if (started.current) return;
    started.current = true;
    const lack = priced.inputs && lackOf(sale, counter.customer !== null);
    open(known ? lack : null);
    if (!known) return stop(t("shell.loadFailed"));
    if (lack || !priced.inputs) return stop(linesProblem);
    setStage("saving");
    run({
      lines: priced.inputs,
      bill: priced.bill,
      contactId: counter.customer?.id,
      warehouseId: warehouse?.id,
      date: cart.date ?? undefined,
      ...(cart.method === "cash" ? { accountId: account?.id } : { tenders }),
    }).then(confirm, (error) => stop(messageOf(error)));
  });

  const isDue = sale.known || sale.priced.retry !== null;
  useEffect(() => {
    if (isDue) checkOut();
  }, [isDue]);

  return <View style={StyleSheet.absoluteFill} />;
}
