import type { ProductChoice } from "../pickers/productChoice";
import type { PricedLines } from "./preview";

/** What a product picker is told about the lines that it adds to. */
export function choiceFor({
  pricing,
  terms,
}: Pick<PricedLines, "pricing" | "terms">): Omit<ProductChoice, "onPick"> {
  const { side, contactId, shows, leavingWarehouseId } = pricing;
  return {
    side,
    contact: { id: contactId, terms },
    warehouseId: leavingWarehouseId,
    goodsOnly: shows !== undefined,
    withArchived: shows === "quantities",
    withoutPrices: shows === "quantities",
  };
}
