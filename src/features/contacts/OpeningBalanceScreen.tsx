import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Contact, Side } from "@/ledger/contacts/model";
import { addOpeningBalance } from "@/ledger/debts/operations";
import { useBook, useLedgerOperation } from "@/shared/data";
import { DateField, FormScreen, MoneyField, useAppForm } from "@/shared/form";
import { WithContact } from "./components/WithContact";
import { openingSchema } from "./validation";

export function OpeningBalanceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithContact title={t("statement.opening")}>
      {(contact, side) => <OpeningBalanceForm contact={contact} side={side} />}
    </WithContact>
  );
}

function OpeningBalanceForm({ contact, side }: { contact: Contact; side: Side }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const form = useAppForm(openingSchema, { amount: null, date: today, dueDate: null });
  const add = useLedgerOperation(addOpeningBalance);
  return (
    <FormScreen
      form={form}
      title={t("statement.opening")}
      subtitle={contact.name}
      onSave={({ dueDate, ...values }) =>
        add.run({ ...values, dueDate: dueDate ?? undefined, contactId: contact.id, side })
      }
    >
      <MoneyField
        form={form}
        name="amount"
        signed
        label={t(`contacts.opening.amount.${side}`)}
        hint={t("contacts.opening.hint")}
        currency={contact.currency}
      />
      <DateField form={form} name="date" label={t("contacts.opening.date")} max={today} />
      <DateField
        form={form}
        name="dueDate"
        optional
        label={t("collections.dueDate")}
        hint={t("contacts.opening.dueHint")}
      />
    </FormScreen>
  );
}
