import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Contact } from "@/ledger/contacts/model";
import { Amount, Button, Card, Detail, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function ContactDetails({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, paymentTermDays, creditLimit, currency, email, address, taxNumber, note } = contact;
  const details = [
    { label: t("contacts.terms"), value: format.count(paymentTermDays) },
    {
      label: t("contacts.creditLimit"),
      value: creditLimit !== null && <Amount value={creditLimit} currency={currency} />,
    },
    { label: t("common.email"), value: email && format.code(email) },
    { label: t("common.address"), value: address },
    { label: t("common.taxNumber"), value: taxNumber && format.code(taxNumber) },
  ].filter(({ value }) => value);
  return (
    <Card>
      {details.map((detail) => (
        <Detail key={detail.label} {...detail} />
      ))}
      {note !== null && <Text>{note}</Text>}
      <Button
        compact
        variant="secondary"
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() => router.navigate(`/contacts/${id}/edit`)}
      />
    </Card>
  );
}
