import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from "../i18n";
import { countryOptions, currencyName, currencyOptions } from "./places";
import { Select, useChoice, type ChoiceProps, type SelectProps } from "./Select";
import type { Binding } from "./useField";

type CodeFieldProps<Values extends FieldValues> = Binding<Values, string | null> &
  ChoiceProps<string> &
  Partial<Pick<SelectProps<string>, "label" | "hint" | "style" | "placeholder" | "disabled">>;

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function CurrencyField<Values extends FieldValues>(props: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const choice = useChoice<Values, string>(props);
  const text = choice.value ? `${choice.value} · ${currencyName(choice.value, language)}` : undefined;
  return (
    <Select
      label={t("common.currency")}
      options={() => currencyOptions(language)}
      text={text}
      {...props}
      {...choice}
    />
  );
}

export function CountryField<Values extends FieldValues>(props: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Select
      label={t("form.country")}
      options={countryOptions(useLanguage())}
      {...props}
      {...useChoice<Values, string>(props)}
    />
  );
}

export function LanguageField<Values extends FieldValues>(props: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Select<string>
      label={t("form.language")}
      options={LANGUAGE_OPTIONS}
      {...props}
      {...useChoice<Values, string>(props)}
    />
  );
}
