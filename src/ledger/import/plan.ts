import type { Currency } from "../money/currency";
import { NO_PRICE } from "../money/unitPrice";
import type { Existing } from "./existing";
import { keysOf } from "./identity";
import type { Item, Problem } from "./model";
import { pairUp } from "./pairing";
import type { Work } from "./work";

/** What the owner can have updated, each apart from the others. */
export const ASPECTS = {
  prices: ["purchasePrice", "salePrice"],
  stock: ["stock"],
  balances: ["balance"],
  details: [
    "sku",
    "barcode",
    "category",
    "unit",
    "vatRate",
    "minStock",
    "phone",
    "email",
    "address",
    "taxNumber",
  ],
} as const;

export type Aspect = keyof typeof ASPECTS;
export type Changeable = (typeof ASPECTS)[Aspect][number];

export interface Change {
  aspect: Aspect;
  field: Changeable;
  before: string | number | null;
  after: string | number;
}

export type PlannedItem = Item & { isAnother?: boolean };

/** What importing would do with an item. */
export type Step =
  | { does: "add" }
  | { does: "meet"; record: Existing; isLoose: boolean; changes: Change[] }
  | { does: "nothing"; problem: Problem };

const CHANGEABLE = (Object.keys(ASPECTS) as Aspect[]).flatMap((aspect) =>
  ASPECTS[aspect].map((field) => ({ aspect, field })),
);

/** An empty cell changes nothing. Nor does a price of 0, which programs write for one that they do not know. */
function changesOf(item: Item, record: Existing): Change[] {
  return CHANGEABLE.flatMap(({ aspect, field }) => {
    const [before = null, after] = [record[field], item[field]];
    if (after === undefined || after === before || (aspect === "prices" && after === NO_PRICE)) return [];
    if (record.kind === "service" && (field === "stock" || field === "minStock")) return [];
    const isCode = field === "sku" || field === "barcode" || field === "phone";
    return isCode && keysOf(item)[field] === keysOf(record)[field] ? [] : [{ aspect, field, before, after }];
  });
}

/** A step for each item, in order. The preview shows them, and the import takes them. */
export function* planOf(
  items: readonly PlannedItem[],
  book: readonly Existing[],
  baseCurrency: Currency,
): Work<Step[]> {
  const pairings = yield* pairUp(items, book);
  const steps: Step[] = [];
  for (const [at, item] of items.entries()) {
    const { record, isLoose = false, takenCode: field } = pairings[at] ?? {};
    const { balance, currency = baseCurrency } = item;
    if (!record) steps.push({ does: "add" });
    else if (field)
      steps.push({
        does: "nothing",
        problem: { cause: "taken", field, value: item[field] ?? "", holder: record.name },
      });
    else if (balance && record.currency && record.currency !== currency)
      steps.push({
        does: "nothing",
        problem: { cause: "otherCurrency", field: "currency", value: currency, currency: record.currency },
      });
    else steps.push({ does: "meet", record, isLoose, changes: changesOf(item, record) });
    yield;
  }
  return steps;
}
