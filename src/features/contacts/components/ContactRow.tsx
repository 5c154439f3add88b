import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedContact } from "@/ledger/contacts/list";
import type { Side } from "@/ledger/contacts/model";
import { Amount, Row } from "@/shared/components";
import { Avatar, duePill } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";

export function ContactRow({ contact, side }: { contact: ListedContact; side: Side }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, phone, balance, currency, daysLate } = contact;
  const ink = balance < 0 ? "success" : balance === 0 ? "muted" : "text";
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      meta={phone && format.code(phone)}
      pill={daysLate !== null && daysLate > 0 && duePill(t, daysLate)}
      value={<Amount value={balance} currency={currency} color={ink} />}
      valueMeta={balance < 0 ? t("contacts.inCredit") : undefined}
      onPress={() => router.navigate(`/contacts/${id}?side=${side}`)}
    />
  );
}
