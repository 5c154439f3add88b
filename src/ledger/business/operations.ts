import { first, flag, type Sql } from "@/database/sql";
import { housekeeping, operation } from "../book";
import { withChanges } from "../changes";
import { checkTermDays } from "../contacts/model";
import { checkCurrency, type Currency } from "../money/currency";
import { checkPercent, type Percent } from "../money/units";
import { convertPricesForVat } from "../prices/selling";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText, requiredName } from "../text/fields";
import { holdsAmounts, loadBusiness } from "./queries";

/** What is left out stays as it is. */
export interface BusinessChanges {
  name?: string;
  baseCurrency?: Currency;
  country?: string;
  defaultVat?: Percent;
  pricesIncludeVat?: boolean;
  /** With a change of that: the sale prices change so that customers pay what they did. */
  convertPrices?: boolean;
  language?: string;
  alertHour?: number;
  lowStockAlerts?: boolean;
  address?: string | null;
  phone?: string | null;
  email?: string | null;
  taxNumber?: string | null;
  taxName?: string | null;
  paymentTermDays?: number;
  paymentDetails?: string | null;
}

export const updateBusiness = operation(
  async (writing, { convertPrices, ...changes }: BusinessChanges): Promise<void> => {
    const { sql, business } = writing;
    const next = withChanges((await loadBusiness(sql)) ?? refuse("notSetUp"), changes);
    if (!Number.isInteger(next.alertHour) || next.alertHour < 0 || next.alertHour > 23) {
      refuse("settingInvalid", { field: "alertHour" });
    }
    if (next.baseCurrency !== business.baseCurrency)
      await rebase(sql, business.baseCurrency, next.baseCurrency);
    if (convertPrices && flag(Boolean(next.pricesIncludeVat)) !== business.pricesIncludeVat)
      await convertPricesForVat(writing, business.pricesIncludeVat === 1);
    await sql.run(
      `UPDATE business SET name = ?, base_currency = ?, country = ?, default_vat = ?, prices_include_vat = ?,
       language = ?, alert_hour = ?, low_stock_alerts = ?, address = ?, phone = ?, tax_number = ?, payment_details = ?,
       email = ?, tax_name = ?, payment_term_days = ?`,
      [
        requiredName(next.name),
        next.baseCurrency,
        next.country,
        checkPercent(next.defaultVat, "defaultVat"),
        flag(Boolean(next.pricesIncludeVat)),
        next.language,
        next.alertHour,
        flag(Boolean(next.lowStockAlerts)),
        optionalText(next.address, "address", LONGEST_NOTE),
        optionalText(next.phone, "phone"),
        optionalText(next.taxNumber, "taxNumber"),
        optionalText(next.paymentDetails, "paymentDetails", LONGEST_NOTE),
        optionalText(next.email, "email"),
        optionalText(next.taxName, "taxName"),
        checkTermDays(next.paymentTermDays),
      ],
    );
  },
);

/** Mends a wrong pick at onboarding. The accounts and contacts that took the old currency follow. */
async function rebase(sql: Sql, from: Currency, to: Currency): Promise<void> {
  if (await holdsAmounts(sql)) refuse("currencyFixed", { field: "baseCurrency" });
  await sql.run("UPDATE accounts SET currency = ? WHERE currency = ?", [checkCurrency(to), from]);
  await sql.run("UPDATE contacts SET currency = ? WHERE currency = ?", [to, from]);
  await sql.run("UPDATE price_lists SET currency = ? WHERE currency = ?", [to, from]);
  // A kept cart holds prices in the old currency's minor units.
  await sql.run("DELETE FROM unfinished_work");
}

/** Pro belongs to the device, so changing it is no work that a backup would miss. */
export const setPro = housekeeping(async ({ sql }, active: boolean): Promise<void> => {
  if (!(await first(sql, "UPDATE business SET is_pro = ? RETURNING 1", [flag(active)]))) refuse("notSetUp");
});
