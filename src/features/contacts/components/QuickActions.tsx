import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { freeCreditOf } from "@/ledger/debts/standing";
import { ActionTiles, type SheetAction } from "@/shared/components";
import { useTrade } from "@/shared/data";

export function QuickActions({ contact, side }: { contact: ContactProfile; side: Side }): ReactElement {
  const { t } = useTranslation();
  const { keepsStock } = useTrade();
  const { id, archived } = contact;
  const standing = contact.standings[side];
  const isSale = side === "sale";
  const actions: (SheetAction | false)[] = [
    !archived &&
      (isSale && keepsStock
        ? {
            icon: "cart-outline",
            label: t("contacts.newSale"),
            onPress: () => router.navigate(`/sale?contactId=${id}`),
          }
        : {
            icon: isSale ? "file-document-plus-outline" : "truck-outline",
            label: t(isSale ? "today.newInvoice" : "contacts.newPurchase"),
            onPress: () => router.navigate(`/documents/new?type=invoice&side=${side}&contactId=${id}`),
          }),
    {
      icon: "hand-coin-outline",
      label: t(`payments.settle.${side}`),
      onPress: () => router.navigate(`/collect?contactId=${id}&side=${side}`),
    },
    isSale &&
      standing.openCount > 0 && {
        icon: "message-text-outline",
        label: t("contacts.remind"),
        onPress: () => router.navigate(`/remind/${id}`),
      },
    // After a write-off, what looks like credit is most likely that debt being paid after all.
    freeCreditOf(standing) > 0 &&
      !standing.writeOff && {
        icon: "cash-refund",
        label: t("payments.refund"),
        onPress: () => router.navigate(`/collect?contactId=${id}&side=${side}&refund=1`),
      },
    {
      icon: "text-box-outline",
      label: t("statement.title"),
      onPress: () => router.navigate(`/contacts/${id}/statement?side=${side}`),
    },
  ];
  return <ActionTiles actions={actions} />;
}
