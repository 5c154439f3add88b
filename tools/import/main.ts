import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";
import { countries } from "countries-list";
import { ENCODINGS } from "@/ledger/import/encoding";
import { checkFileSize } from "@/ledger/import/model";
import { checkCurrency } from "@/ledger/money/currency";
import { Refusal } from "@/ledger/refusal";
import { errorMessage } from "@/shared/i18n/errorMessage";
import { i18n } from "@/shared/i18n/translator";
import { previewLines } from "./previewLines";

const USAGE =
  "Usage: npm run import -- products|contacts|suppliers FILE [--currency EUR] [--country US] [--encoding NAME] [--sheet NUMBER] [--round]";

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      currency: { type: "string", default: "EUR" },
      country: { type: "string", default: "US" },
      encoding: { type: "string" },
      sheet: { type: "string" },
      round: { type: "boolean" },
    },
  });
  const [kind, file] = positionals;
  if ((kind !== "products" && kind !== "contacts" && kind !== "suppliers") || !file) throw new Error(USAGE);
  const [currency, country] = [checkCurrency(values.currency.toUpperCase()), values.country.toUpperCase()];
  if (!(country in countries)) throw new Error(`${country} is not a two-letter country code.`);
  const codePage = values.encoding?.toLowerCase();
  if (codePage && !ENCODINGS.includes(codePage))
    throw new Error(`--encoding is one of ${ENCODINGS.join(", ")}.`);
  const sheet = values.sheet === undefined ? undefined : Number(values.sheet) - 1;
  checkFileSize(statSync(file).size);
  const lines = await previewLines(kind, readFileSync(file), {
    currency,
    country,
    codePage,
    sheet,
    rounds: values.round,
    onDoubt: console.error,
  });
  console.log(lines.map((line) => JSON.stringify(line)).join("\n"));
}

main().catch((error: unknown) => {
  if (error instanceof Refusal) console.error(errorMessage(i18n.t, error));
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
