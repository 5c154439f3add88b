import { first, flag } from "@/database/sql";
import { housekeeping } from "../book";
import { checkCurrency, type Currency } from "../money/currency";
import { checkPercent, type Percent } from "../money/units";
import { refuse } from "../refusal";
import { requiredName } from "../text/fields";

export interface NewBusiness {
  name: string;
  baseCurrency: Currency;
  country: string;
  defaultVat: Percent;
  pricesIncludeVat: boolean;
  language: string;
  isPro?: boolean;
  /** "Main" and "Cash", in the owner's language. */
  warehouseName: string;
  accountName: string;
}

/** The one operation that runs before there is a business. */
export const setUpBusiness = housekeeping(async ({ sql }, input: NewBusiness): Promise<void> => {
  if (await first(sql, "SELECT 1 FROM business")) refuse("alreadySetUp");
  await sql.run(
    `INSERT INTO business (id, name, base_currency, country, default_vat, prices_include_vat, language, is_pro)
       VALUES (lower(hex(randomblob(16))), ?, ?, ?, ?, ?, ?, ?)`,
    [
      requiredName(input.name),
      checkCurrency(input.baseCurrency),
      input.country,
      checkPercent(input.defaultVat, "defaultVat"),
      flag(input.pricesIncludeVat),
      input.language,
      flag(input.isPro),
    ],
  );
  await sql.run("INSERT INTO warehouses (name, is_default) VALUES (?, 1)", [
    requiredName(input.warehouseName),
  ]);
  await sql.run("INSERT INTO accounts (name, kind, currency, is_default) VALUES (?, 'cash', ?, 1)", [
    requiredName(input.accountName),
    input.baseCurrency,
  ]);
});
