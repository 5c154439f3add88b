import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasSide, sidesOf } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { AddressBookButton } from "@/shared/business/pickers/AddressBookButton";
import { DuplicateWarning } from "@/shared/business/pickers/DuplicateWarning";
import { ContactPriceFields } from "@/shared/business/prices";
import { Inline } from "@/shared/components";
import { useShop } from "@/shared/data";
import {
  CurrencyField,
  IntegerField,
  LanguageField,
  MoneyField,
  MoreFields,
  SegmentedField,
  TextField,
  type AppForm,
} from "@/shared/form";
import { CONTACT_TYPES, type ContactValues, type ValidContact } from "../validation";
import { OpeningFields } from "./OpeningFields";

interface ContactFieldsProps {
  form: AppForm<ContactValues, ValidContact>;
  /** The contact that is being edited. */
  stored?: ContactProfile;
}

export function ContactFields({ form, stored }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const [type, chosenCurrency, termDays] = useWatch({
    control: form.control,
    name: ["type", "currency", "paymentTermDays"],
  });
  const currency = chosenCurrency ?? baseCurrency;
  const usedSides = stored?.usedSides ?? [];
  const types = CONTACT_TYPES.filter((each) => usedSides.every((side) => hasSide(each, side)));
  const isCustomer = hasSide(type, "sale");
  const currencyFixed = !!stored?.currencyIsFixed;
  return (
    <>
      {types.length > 1 && (
        <SegmentedField
          form={form}
          name="type"
          label={t("common.type")}
          options={types.map((value) => ({
            value,
            label: t(value === "both" ? "contacts.both" : `common.${value}`),
          }))}
        />
      )}
      {!stored && (
        <AddressBookButton
          onPicking={(pick) =>
            void pick.then((person) =>
              form.reset({ ...form.getValues(), ...person }, { keepDefaultValues: true }),
            )
          }
        />
      )}
      <TextField
        form={form}
        name="name"
        label={t("common.name")}
        autoFocus={!stored}
        autoCapitalize="words"
      />
      <TextField form={form} name="phone" label={t("common.phone")} inputMode="tel" />
      <TwinWarning form={form} stored={stored} />
      {!stored && (
        <OpeningFields form={form} sides={sidesOf(type)} currency={currency} termDays={termDays ?? 0} />
      )}
      <Inline minWidth={160}>
        <IntegerField
          form={form}
          name="paymentTermDays"
          label={t("contacts.terms")}
          hint={t("contacts.termsHint")}
        />
        <CurrencyField
          form={form}
          name="currency"
          disabled={currencyFixed}
          hint={currencyFixed ? t("refusals.currencyFixed") : undefined}
        />
      </Inline>
      <MoreFields
        startsOpen={!!stored}
        holds={[
          t("common.email"),
          t("common.address"),
          isCustomer && t("contacts.creditLimit"),
          isCustomer && t("prices.lists.one"),
        ]}
      >
        <TextField
          form={form}
          name="email"
          label={t("common.email")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField form={form} name="address" label={t("common.address")} multiline />
        <TextField
          form={form}
          name="taxNumber"
          label={t("common.taxNumber")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {isCustomer && (
          <MoneyField
            form={form}
            name="creditLimit"
            label={t("contacts.creditLimit")}
            hint={t("contacts.creditLimitHint")}
            currency={currency}
          />
        )}
        <ContactPriceFields
          form={form}
          names={{ list: "priceListId", noVat: "noVat" }}
          currency={currency}
          isCustomer={isCustomer}
        />
        <LanguageField
          form={form}
          name="language"
          optional
          placeholder={t("contacts.businessLanguage")}
          hint={t("contacts.languageHint")}
        />
        <TextField form={form} name="note" label={t("common.note")} multiline />
      </MoreFields>
    </>
  );
}

/** On its own, so that typing a name does not draw the whole form again. */
function TwinWarning({ form, stored }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [name, phone] = useWatch({ control: form.control, name: ["name", "phone"] });
  return (
    <DuplicateWarning
      {...{ name, phone, stored }}
      actionFor={(twin) => ({
        label: t("contacts.openContact", { name: twin.name }),
        onPress: () => router.navigate(`/contacts/${twin.id}`),
      })}
    />
  );
}
