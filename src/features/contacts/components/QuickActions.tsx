import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { dialler } from "@/services/phone";
import { ActionTiles, toast, type SheetAction } from "@/shared/components";

export function QuickActions({ contact, side }: { contact: ContactProfile; side: Side }): ReactElement {
  const { t } = useTranslation();
  const { id, phone, balances } = contact;
  const actions: (SheetAction | false)[] = [
    phone !== null && {
      icon: "phone-outline",
      label: t("contacts.call"),
      onPress: () => void dialler.call(phone).catch(() => toast(t("contacts.callFailed"), { tone: "error" })),
    },
    side === "sale" &&
      balances.sale > 0 && {
        icon: "message-text-outline",
        label: t("contacts.remind"),
        onPress: () => router.navigate(`/remind/${id}`),
      },
    balances[side] < 0 && {
      icon: "cash-refund",
      label: t("payments.refund"),
      onPress: () => router.navigate(`/collect?contactId=${id}&side=${side}&refund=1`),
    },
    {
      icon: "text-box-outline",
      label: t("statement.title"),
      onPress: () => router.navigate(`/contacts/${id}/statement?side=${side}`),
    },
    {
      icon: "pencil-outline",
      label: t("common.edit"),
      onPress: () => router.navigate(`/contacts/${id}/edit`),
    },
  ];
  return <ActionTiles actions={actions} />;
}
