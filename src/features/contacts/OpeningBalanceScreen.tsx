import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Contact, Side } from "@/ledger/contacts/model";
import { addDays } from "@/ledger/dates/calendar";
import { addOpeningBalance } from "@/ledger/debts/operations";
import { useBook, useLedgerOperation } from "@/shared/data";
import { FormScreen, useAppForm } from "@/shared/form";
import { OpeningFields } from "./components/OpeningFields";
import { WithContact } from "./components/WithContact";
import { requiredOpening } from "./validation";

export function OpeningBalanceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithContact title={t("collections.entries.opening")}>
      {(contact, side) => <OpeningBalanceForm contact={contact} side={side} />}
    </WithContact>
  );
}

function OpeningBalanceForm({ contact, side }: { contact: Contact; side: Side }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const form = useAppForm(requiredOpening(side), { sale: null, purchase: null, date: today, dueDate: null });
  const add = useLedgerOperation(addOpeningBalance);
  return (
    <FormScreen
      form={form}
      title={t("collections.entries.opening")}
      subtitle={contact.name}
      onSave={({ date, dueDate, ...amounts }) =>
        add.run({
          amount: amounts[side] ?? 0,
          date,
          dueDate: dueDate ?? addDays(date, contact.paymentTermDays),
          contactId: contact.id,
          side,
        })
      }
    >
      <OpeningFields
        form={form}
        sides={[side]}
        currency={contact.currency}
        termDays={contact.paymentTermDays}
      />
    </FormScreen>
  );
}
