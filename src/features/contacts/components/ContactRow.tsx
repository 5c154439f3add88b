import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedContact } from "@/ledger/contacts/list";
import type { Side } from "@/ledger/contacts/model";
import { Amount, Row } from "@/shared/components";
import { Avatar, duePill, heldPill } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";

export function ContactRow({ contact, side }: { contact: ListedContact; side: Side }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, phone, balance, held, currency, daysLate, archived } = contact;
  const pills = [
    heldPill({ t, format }, held, currency),
    archived === 1 && { label: t("common.archived") },
  ].filter((pill) => pill !== false);
  const ink = balance < 0 ? "success" : balance === 0 ? "muted" : "text";
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      meta={pills.length === 0 && phone ? format.code(phone) : null}
      pill={pills}
      value={<Amount value={balance} currency={currency} color={ink} />}
      valuePill={daysLate !== null && daysLate > 0 && duePill(t, daysLate)}
      valueMeta={balance + held < 0 ? t("contacts.inCredit") : undefined}
      onPress={() => router.navigate(`/contacts/${id}?side=${side}`)}
    />
  );
}
