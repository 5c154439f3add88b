import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { setUpBusiness } from "@/ledger/business/setUp";
import { Button, Screen } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useShelf } from "@/shared/data/useShelf";
import {
  CountryField,
  CurrencyField,
  FormError,
  PercentField,
  SwitchField,
  TextField,
  type AppForm,
} from "@/shared/form";
import { currencyOfCountry } from "@/shared/form/places";
import { useLanguage } from "@/shared/i18n";
import type { TypedBusiness, ValidBusiness } from "./validation";

interface BusinessStepProps {
  form: AppForm<TypedBusiness, ValidBusiness>;
  onBack: () => void;
}

export function BusinessStep({ form, onBack }: BusinessStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shelf } = useShelf();
  const setUp = useLedgerOperation(setUpBusiness);
  const [currencyChosen, setCurrencyChosen] = useState(false);
  const chargesVat = !!useWatch({ control: form.control, name: "defaultVat" });

  function suggestCurrency(country: string): void {
    const currency = currencyOfCountry(country);
    if (currency && !currencyChosen) form.setValue("baseCurrency", currency, { shouldValidate: true });
  }

  // Once there is a business, the root layout leaves onboarding by itself.
  const finish = form.submit(async (business) =>
    setUp.run({
      ...business,
      pricesIncludeVat: chargesVat && business.pricesIncludeVat,
      language,
      isPro: await shelf.deviceIsPro(),
      warehouseName: t("onboarding.firstWarehouse"),
      accountName: t("accounts.kinds.cash"),
    }),
  );

  return (
    <Screen
      title={t("shell.more.business")}
      icon="storefront-outline"
      back={onBack}
      footer={
        <>
          <FormError form={form} />
          <Button label={t("onboarding.finish")} busy={form.busy} onPress={finish} />
        </>
      }
    >
      <TextField
        form={form}
        name="name"
        label={t("settings.businessName")}
        hint={t("onboarding.nameHint")}
        autoCapitalize="words"
      />
      <CountryField form={form} name="country" onChosen={suggestCurrency} />
      <CurrencyField
        form={form}
        name="baseCurrency"
        hint={t("settings.currencyHint")}
        onChosen={() => setCurrencyChosen(true)}
      />
      <PercentField
        form={form}
        name="defaultVat"
        label={t("settings.defaultVat")}
        hint={t("onboarding.vatHint")}
        placeholder="0"
      />
      {chargesVat && (
        <SwitchField
          form={form}
          name="pricesIncludeVat"
          label={t("settings.pricesIncludeVat")}
          hint={t("settings.pricesIncludeVatHint")}
        />
      )}
    </Screen>
  );
}
