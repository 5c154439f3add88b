import { lineFacts } from "@/ledger/documents/lineFacts";
import { useLedgerQuery, useShop } from "@/shared/data";
import type { Line } from "./model";
import { previewLines, type LineSetting, type PricedLines } from "./preview";

/** The lines with their live amounts, warnings and totals, and the input that saves them. */
export function usePricedLines(
  lines: readonly Line[],
  pricing: LineSetting,
): PricedLines & { known: boolean } {
  const shop = useShop();
  const { side, contactId, pricesIncludeVat } = pricing;
  const { data, isPending, isPlaceholderData } = useLedgerQuery(lineFacts, {
    productIds: [...new Set(lines.flatMap(({ productId }) => productId ?? []))],
    contactId,
    side,
    pricesIncludeVat: pricesIncludeVat ? 1 : 0,
  });
  // A walk-in pays the product's own prices. A contact's may differ, so a save waits for them.
  const isTheirs = (data?.contact?.id ?? null) === contactId;
  const known = contactId === null ? isTheirs : !isPending && !isPlaceholderData;
  return { ...previewLines(lines, pricing, shop, data), known };
}
