import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { LONGEST_TERM_DAYS } from "@/ledger/contacts/model";
import { addContact } from "@/ledger/contacts/operations";
import { useLedgerOperation, useShop } from "@/shared/data";
import {
  CurrencyField,
  FormSheet,
  IntegerField,
  rules,
  SegmentedField,
  TextField,
  useAppForm,
} from "@/shared/form";

const schema = z.object({
  type: z.enum(["customer", "supplier"]),
  name: rules.text(),
  phone: rules.optionalText(),
  paymentTermDays: rules.integer(0, LONGEST_TERM_DAYS),
  currency: rules.choice<string>(),
});

const USUAL_TERM_DAYS = 30;

interface NewContactSheetProps {
  title: string;
  /** Left out, the form asks. */
  type?: "customer" | "supplier";
  name: string;
  onClose: () => void;
  onAdded: (id: number) => Promise<void>;
}

export function NewContactSheet({ title, type, name, onClose, onAdded }: NewContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const add = useLedgerOperation(addContact);
  const form = useAppForm(schema, {
    type: type ?? "customer",
    name,
    phone: "",
    paymentTermDays: USUAL_TERM_DAYS,
    currency: baseCurrency,
  });
  return (
    <FormSheet form={form} title={title} onSave={(values) => add.run(values).then(onAdded)} onClose={onClose}>
      <TextField form={form} name="name" label={t("common.name")} autoCapitalize="words" autoFocus />
      {!type && (
        <SegmentedField
          form={form}
          name="type"
          label={t("common.contact")}
          options={[
            { value: "customer", label: t("common.customer") },
            { value: "supplier", label: t("common.supplier") },
          ]}
        />
      )}
      <TextField form={form} name="phone" label={t("common.phone")} inputMode="tel" />
      <IntegerField form={form} name="paymentTermDays" label={t("pickers.daysToPay")} />
      <CurrencyField form={form} name="currency" label={t("common.currency")} />
    </FormSheet>
  );
}
