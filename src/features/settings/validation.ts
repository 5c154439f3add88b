import { z } from "zod";
import { rules } from "@/shared/form";

export const pricingSchema = z.object({
  baseCurrency: rules.choice<string>(),
  defaultVat: rules.percent(),
  pricesIncludeVat: z.boolean(),
  convertPrices: z.boolean(),
});
