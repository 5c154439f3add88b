import { z } from "zod";
import { rules } from "@/shared/form";
import { currencyOfCountry, isCountry } from "@/shared/form/places";
import { phoneRegion } from "@/shared/i18n/phone";

export const newBusinessSchema = z.object({
  name: rules.text(),
  country: rules.choice<string>(),
  baseCurrency: rules.choice<string>(),
  defaultVat: rules
    .percent()
    .nullable()
    .transform((vat) => vat ?? 0),
  pricesIncludeVat: z.boolean(),
});

export type TypedBusiness = z.input<typeof newBusinessSchema>;
export type ValidBusiness = z.output<typeof newBusinessSchema>;

/** A phone with no region gets no guess: the owner must choose. */
export function suggestedBusiness(): TypedBusiness {
  const region = phoneRegion();
  const country = isCountry(region) ? region : null;
  const baseCurrency = (country && currencyOfCountry(country)) ?? null;
  return { name: "", country, baseCurrency, defaultVat: null, pricesIncludeVat: false };
}
