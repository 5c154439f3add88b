import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { NumberedEntry } from "@/ledger/debts/open";
import { voidEntry, writeOffDebt } from "@/ledger/debts/operations";
import { ActionSheet, confirm, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { entryTitle } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";

interface EntryMenu {
  open: (entry: NumberedEntry) => void;
  /** Render it once on the screen. */
  sheet: ReactElement | null;
}

/** What can be done to an open debt, an opening balance or a write-off. Each asks first, saying what it will do. */
export function useEntryMenu(): EntryMenu {
  const { t } = useTranslation();
  const format = useFormat();
  const [entry, setEntry] = useState<NumberedEntry | null>(null);
  const writeOff = useLedgerOperation(writeOffDebt, { repeatable: true });
  const withdraw = useLedgerOperation(voidEntry);

  async function askToWriteOff(debt: NumberedEntry, withheld: boolean): Promise<void> {
    const amount = format.money(debt.open, debt.currency);
    const words = withheld ? "withheld" : "writeOff";
    const agreed = await confirm({
      title: t(`contacts.${words}.title`, { amount }),
      message: t("contacts.writeOff.message", { amount, item: entryTitle({ t, format }, debt) }),
      confirmLabel: t(`contacts.${words}.action`),
      destructive: !withheld,
    });
    if (agreed)
      writeOff.attempt({ entryId: debt.id, withheld }, () => toast(t(`contacts.${words}.done`, { amount })));
  }

  async function askToVoid({ id, kind, amount, currency }: NumberedEntry): Promise<void> {
    const agreed = await confirm({
      title: t("contacts.voidTitle"),
      message:
        kind === "opening"
          ? t("contacts.voidOpening", { amount: format.money(amount, currency) })
          : t("contacts.voidWriteOff", { amount: format.money(-amount, currency) }),
      confirmLabel: t("payments.void"),
      destructive: true,
    });
    if (agreed) withdraw.attempt(id, () => toast(t("payments.voided")));
  }

  return {
    open: setEntry,
    sheet: entry && (
      <ActionSheet
        visible
        onClose={() => setEntry(null)}
        title={entryTitle({ t, format }, entry)}
        actions={[
          entry.open > 0 && {
            icon: "cash",
            label: t(`payments.settleAmount.${entry.side}`, {
              amount: format.money(entry.open, entry.currency),
            }),
            onPress: () =>
              router.navigate(`/collect?contactId=${entry.contactId}&side=${entry.side}&entryId=${entry.id}`),
          },
          entry.open > 0 && {
            icon: "bank-outline",
            label: t("contacts.withheld.action"),
            onPress: () => askToWriteOff(entry, true),
          },
          entry.open > 0 && {
            icon: "eraser",
            label: t("contacts.writeOff.action"),
            destructive: true,
            onPress: () => askToWriteOff(entry, false),
          },
          (entry.kind === "opening" || entry.kind === "writeOff") && {
            icon: "cancel",
            label: t("payments.void"),
            destructive: true,
            onPress: () => askToVoid(entry),
          },
        ]}
      />
    ),
  };
}
