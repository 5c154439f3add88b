import type { Terms } from "../business/model";
import type { Side } from "../contacts/model";
import {
  checkNotNegative,
  checkPercent,
  checkPositive,
  type Money,
  type Percent,
  type Quantity,
} from "../money/units";
import type { ProductRef, References } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import type { DocumentHead, DocumentLine } from "./model";
import { lineAmounts } from "./totals";

const MOST_LINES = 10_000;

/** What is left out comes from the product, or for the rate of free text from the business. */
export interface LineInput {
  productId?: number | null;
  description?: string;
  qty: Quantity;
  unitPrice?: Money;
  vatRate?: Percent;
  discount?: Percent;
}

export function checkLineCount(lines: readonly unknown[]): void {
  if (lines.length === 0) refuse("linesRequired", { field: "lines" });
  if (lines.length > MOST_LINES) refuse("tooManyLines", { field: "lines", limit: MOST_LINES });
}

/** A product's price in the base currency, on one side. */
export const listPrice = (product: Pick<ProductRef, "salePrice" | "purchasePrice">, side: Side): Money =>
  side === "sale" ? product.salePrice : product.purchasePrice;

export function priceLines(
  business: Terms,
  head: DocumentHead,
  lines: readonly LineInput[],
  references: References,
): DocumentLine[] {
  checkLineCount(lines);
  return lines.map((line) => {
    const { productId = null } = line;
    const product = productId === null ? null : references.product(productId);
    const listed =
      product && head.currency === business.baseCurrency ? listPrice(product, head.direction) : undefined;
    const terms = {
      qty: checkPositive(line.qty, "qty"),
      unitPrice: checkNotNegative(
        line.unitPrice ?? listed ?? refuse("priceRequired", { field: "unitPrice" }),
        "unitPrice",
      ),
      vatRate: checkPercent(line.vatRate ?? product?.vatRate ?? business.defaultVat, "vatRate"),
      discount: checkPercent(line.discount ?? 0, "discount"),
    };
    const description = optionalText(line.description, "description", LONGEST_NOTE) ?? product?.name;
    // Named one by one, because spreading objects costs more than all of the arithmetic.
    const { net, vat } = lineAmounts(terms, head.pricesIncludeVat === 1);
    return {
      productId,
      description: description ?? refuse("descriptionRequired", { field: "description" }),
      sourcePosition: null,
      qty: terms.qty,
      unitPrice: terms.unitPrice,
      vatRate: terms.vatRate,
      discount: terms.discount,
      net,
      vat,
    };
  });
}
