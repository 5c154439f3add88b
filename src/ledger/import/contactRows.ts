import type { Side } from "../contacts/model";
import type { Currency } from "../money/currency";
import { checkSigned, type Money } from "../money/units";
import { LONGEST_NOTE } from "../text/fields";
import type { RowReader } from "./cells";
import { currenciesOf, currencyAmong } from "./currencySigns";
import type { Field, ImportedContact } from "./model";
import { means } from "./vocabulary";

const BALANCES: readonly Field[] = ["balance", "debit", "credit"];

function nameParts(row: RowReader): string[] {
  const { match, titles } = row.conventions;
  const [name, first, last] = [row.cell("name"), row.all("firstName"), row.cell("lastName")];
  // Beside only one of the two, "Name" is the other.
  const isWhole =
    (match.firstName && match.lastName) ||
    [...first, last].some((part) => part && ` ${name} `.includes(` ${part} `));
  // Where the heading is 姓, Họ or Фамилия, the family name comes first.
  const isFamilyFirst = /^(姓|Họ|Фам)/i.test(titles[match.lastName?.[0] ?? -1] ?? "");
  const parts = name && isWhole ? [name] : isFamilyFirst ? [last, ...first, name] : [...first, name, last];
  return parts.some(Boolean) ? parts : [row.cell("company")];
}

/** From its own column, or else from beside the balance. Undefined where the row names none. */
function currencyOf(row: RowReader): Currency | undefined {
  const named = row.read("currency", currenciesOf);
  if (named?.length === 0) return row.report("notACurrency", "currency");
  const field = named ? "currency" : BALANCES.find((each) => row.cell(each));
  const possible = named ?? (field ? row.currenciesIn(field) : []);
  if (!field || possible.length === 0) return undefined;
  return currencyAmong(possible, row.conventions.baseCurrency) ?? row.report("unclearCurrency", field);
}

/** A debit is owed to the business, and a credit by it. */
function balanceOf(row: RowReader, currency: Currency, side: Side): Money | undefined {
  const [balance, debit, credit] = BALANCES.map((field) => row.amount(field, currency));
  if ((balance ?? debit ?? credit) === undefined) return undefined;
  const ofDebit = side === "sale" ? 1 : -1;
  const marked = row.sideOf("balance");
  const sign = !marked ? 1 : marked === "d" ? ofDebit : -ofDebit;
  const sum = sign * (balance ?? 0) + ofDebit * ((debit ?? 0) - (credit ?? 0)) || 0;
  return row.read(row.cell("balance") ? "balance" : "debit", () => checkSigned(sum, "balance")) ?? sum;
}

/** A phone's address book joins several with " ::: ". */
const firstOf = (values: string | undefined): string | undefined => values?.split(" ::: ")[0];

export function readContact(row: RowReader, side: Side): ImportedContact {
  const { vocabulary, baseCurrency } = row.conventions;
  const name = row.name(nameParts(row));
  if (row.all("kind").some((kind) => means(vocabulary, side === "sale" ? "supplier" : "customer", kind)))
    row.report("otherSide", "kind");
  const currency = currencyOf(row);
  return {
    name,
    phone: firstOf(row.code("phone")),
    email: firstOf(row.text("email")),
    balance: balanceOf(row, currency ?? baseCurrency, side),
    due: row.date("due"),
    currency,
    address: row.within(row.all("address").join(", "), "address", LONGEST_NOTE),
    taxNumber: row.code("taxNumber"),
  };
}
