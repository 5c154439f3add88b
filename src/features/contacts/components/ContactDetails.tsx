import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Contact } from "@/ledger/contacts/model";
import { Card, Detail, Section, Text } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function ContactDetails({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { paymentTermDays, address, taxNumber, note } = contact;
  const details = [
    { label: t("contacts.terms"), value: paymentTermDays > 0 && format.count(paymentTermDays) },
    { label: t("contacts.address"), value: address },
    { label: t("contacts.taxNumber"), value: taxNumber && format.code(taxNumber) },
  ].filter(({ value }) => value);
  if (details.length === 0 && note === null) return null;
  return (
    <Section title={t("contacts.details")}>
      <Card>
        {details.map((detail) => (
          <Detail key={detail.label} {...detail} />
        ))}
        {note !== null && <Text>{note}</Text>}
      </Card>
    </Section>
  );
}
