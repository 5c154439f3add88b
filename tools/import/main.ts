import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";
import { countries } from "countries-list";
import { checkFileSize } from "@/ledger/import/model";
import { checkCurrency } from "@/ledger/money/currency";
import { Refusal } from "@/ledger/refusal";
import { errorMessage } from "@/shared/i18n/errorMessage";
import { i18n } from "@/shared/i18n/translator";
import { previewLines } from "./previewLines";

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { currency: { type: "string", default: "EUR" }, country: { type: "string", default: "US" } },
  });
  const [kind, file] = positionals;
  if ((kind !== "products" && kind !== "contacts") || !file)
    throw new Error("Usage: npm run import -- products|contacts FILE [--currency EUR] [--country US]");
  const [currency, country] = [checkCurrency(values.currency.toUpperCase()), values.country.toUpperCase()];
  if (!(country in countries)) throw new Error(`${country} is not a two-letter country code.`);
  checkFileSize(statSync(file).size);
  const lines = await previewLines(kind, readFileSync(file), { currency, country });
  console.log(lines.map((line) => JSON.stringify(line)).join("\n"));
}

main().catch((error: unknown) => {
  if (error instanceof Refusal) console.error(errorMessage(i18n.t, error));
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
