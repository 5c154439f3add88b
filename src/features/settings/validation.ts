import { z } from "zod";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules } from "@/shared/form";

export const detailsSchema = z.object({
  name: rules.text(),
  address: rules.optionalText(LONGEST_NOTE),
  country: rules.choice<string>(),
  phone: rules.optionalText(),
  taxNumber: rules.optionalText(),
  paymentDetails: rules.optionalText(LONGEST_NOTE),
});

export const pricingSchema = z.object({
  baseCurrency: rules.choice<string>(),
  defaultVat: rules.percent(),
  pricesIncludeVat: z.boolean(),
  convertPrices: z.boolean(),
});
