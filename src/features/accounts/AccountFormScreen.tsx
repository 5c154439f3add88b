import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { addAccount, updateAccount } from "@/ledger/accounts/operations";
import { accountDetails, type AccountDetails } from "@/ledger/accounts/queries";
import { LoadingScreen } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { CurrencyField, FormScreen, MoneyField, SegmentedField, TextField, useAppForm } from "@/shared/form";
import { KIND_ICONS } from "./components/look";
import { accountSchema } from "./validation";

export function AccountFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const account = useLedgerQuery(accountDetails, Number(id) || 0, { enabled: !!id });
  if (id && !account.data) return <LoadingScreen title={t("accounts.edit")} query={account} />;
  return <AccountForm account={account.data} />;
}

function AccountForm({ account }: { account?: AccountDetails }): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const add = useLedgerOperation(addAccount);
  const update = useLedgerOperation(updateAccount);
  const form = useAppForm(accountSchema, {
    name: account?.name ?? "",
    kind: account?.kind ?? "bank",
    currency: account?.currency ?? baseCurrency,
    openingBalance: account?.openingBalance || null,
  });
  const currency = useWatch({ control: form.control, name: "currency" }) ?? baseCurrency;
  const isUsed = !!account?.isUsed;

  return (
    <FormScreen
      form={form}
      title={t(account ? "accounts.edit" : "accounts.add")}
      icon="wallet-outline"
      onSave={async (values) => (account ? update.run({ ...values, id: account.id }) : add.run(values))}
    >
      <SegmentedField
        form={form}
        name="kind"
        label={t("common.type")}
        options={(["cash", "bank"] as const).map((kind) => ({
          value: kind,
          label: t(`accounts.kinds.${kind}`),
          icon: KIND_ICONS[kind],
        }))}
      />
      <TextField form={form} name="name" label={t("common.name")} autoFocus={!account} />
      <CurrencyField
        form={form}
        name="currency"
        disabled={isUsed}
        hint={isUsed ? t("refusals.currencyFixed") : undefined}
      />
      <MoneyField
        form={form}
        name="openingBalance"
        signed
        currency={currency}
        label={t("statement.opening")}
        hint={t(isUsed ? "accounts.openingChanges" : "accounts.openingHint")}
      />
    </FormScreen>
  );
}
