import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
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
import { AddressBookButton } from "./AddressBookButton";
import { DuplicateWarning } from "./DuplicateWarning";

const schema = z.object({
  type: z.enum(["customer", "supplier"]),
  name: rules.text(),
  phone: rules.optionalText(),
  // Only the address book fills it in.
  email: rules.optionalText(),
  paymentTermDays: rules.integer(0, LONGEST_TERM_DAYS),
  currency: rules.choice<string>(),
});

export type TypedContact = Partial<z.input<typeof schema>>;

interface NewContactSheetProps {
  title: string;
  /** Left out, the form asks. */
  type?: "customer" | "supplier";
  start: TypedContact;
  /** It must be closed meanwhile, since iOS would show the address book beneath it, and opened again with these. */
  onPicking: (values: Promise<TypedContact>) => void;
  onClose: () => void;
  /** Also given a contact who was there already, and is chosen in place of a twin. */
  onAdded: (id: number) => Promise<void>;
}

export function NewContactSheet({
  title,
  type,
  start,
  onPicking,
  onClose,
  onAdded,
}: NewContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency, paymentTermDays } = useShop();
  const add = useLedgerOperation(addContact);
  const form = useAppForm(schema, {
    type: type ?? "customer",
    name: "",
    phone: "",
    email: "",
    paymentTermDays,
    currency: baseCurrency,
    ...start,
  });
  const [name, phone] = useWatch({ control: form.control, name: ["name", "phone"] });
  return (
    <FormSheet form={form} title={title} onSave={(values) => add.run(values).then(onAdded)} onClose={onClose}>
      <AddressBookButton
        onPicking={(pick) => {
          const typed = form.getValues();
          onPicking(pick.then((person) => ({ ...typed, ...person })));
        }}
      />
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
      <DuplicateWarning
        name={name}
        phone={phone}
        actionFor={(twin) =>
          !twin.archived && (twin.type === "both" || twin.type === (type ?? twin.type))
            ? { label: t("contacts.chooseTwin", { name: twin.name }), onPress: () => void onAdded(twin.id) }
            : undefined
        }
      />
      <IntegerField form={form} name="paymentTermDays" label={t("contacts.terms")} />
      <CurrencyField form={form} name="currency" label={t("common.currency")} />
    </FormSheet>
  );
}
