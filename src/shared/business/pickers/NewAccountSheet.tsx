import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { Account } from "@/ledger/accounts/model";
import { addAccount } from "@/ledger/accounts/operations";
import type { Currency } from "@/ledger/money/currency";
import { Text } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { FormSheet, rules, SegmentedField, TextField, useAppForm } from "@/shared/form";

const schema = z.object({ name: rules.text(), kind: z.enum(["cash", "bank"]) });

interface NewAccountSheetProps {
  currency: Currency;
  onClose: () => void;
  onAdded: (account: Account) => void;
}

export function NewAccountSheet({ currency, onClose, onAdded }: NewAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm(schema, { name: t("pickers.cashIn", { currency }), kind: "cash" });
  const add = useLedgerOperation(addAccount);

  async function save(values: z.output<typeof schema>): Promise<void> {
    const id = await add.run({ ...values, currency });
    onAdded({ ...values, id, currency, openingBalance: 0, balance: 0, isDefault: 0, archived: 0 });
    onClose();
  }

  return (
    <FormSheet form={form} title={t("pickers.createAccount", { currency })} onSave={save} onClose={onClose}>
      <Text color="secondary">{t("pickers.noAccount", { currency })}</Text>
      <TextField form={form} name="name" label={t("common.name")} />
      <SegmentedField
        form={form}
        name="kind"
        label={t("common.type")}
        options={[
          { value: "cash", label: t("accounts.kinds.cash"), icon: "cash" },
          { value: "bank", label: t("accounts.kinds.bank"), icon: "bank-outline" },
        ]}
      />
    </FormSheet>
  );
}
