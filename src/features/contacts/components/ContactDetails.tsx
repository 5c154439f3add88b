import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Contact } from "@/ledger/contacts/model";
import { Card, Detail, Section } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function ContactDetails({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { paymentTermDays, address, taxNumber, note } = contact;
  const details = [
    { label: t("contacts.terms"), value: paymentTermDays > 0 && format.count(paymentTermDays) },
    { label: t("contacts.address"), value: address },
    { label: t("contacts.taxNumber"), value: taxNumber && format.code(taxNumber) },
    { label: t("common.note"), value: note },
  ].filter(({ value }) => value);
  if (details.length === 0) return null;
  return (
    <Section title={t("contacts.details")}>
      <Card>
        {details.map((detail) => (
          <Detail key={detail.label} {...detail} />
        ))}
      </Card>
    </Section>
  );
}
