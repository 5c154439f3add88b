import { lineFacts, type LineFacts } from "@/ledger/documents/lineFacts";
import { useLedgerQuery, useShop } from "@/shared/data";
import type { Line } from "./model";
import { previewLines, type LineSetting, type PricedLines } from "./preview";

export interface LivePrices extends PricedLines {
  /** False while a price is still being read. Save only once it is true. */
  known: boolean;
  /** Set when they could not be read. It reads them again. */
  retry: (() => void) | null;
}

const isFor = (facts: LineFacts | undefined, contactId: number | null): facts is LineFacts =>
  !!facts && (facts.contact?.id ?? null) === contactId;

/**
 * The lines with their live amounts, warnings and totals, and the input that saves them. Products that are `atHand`
 * with this contact's prices are not read again.
 */
export function usePricedLines(lines: readonly Line[], pricing: LineSetting, atHand?: LineFacts): LivePrices {
  const shop = useShop();
  const { contactId, side, pricesIncludeVat } = pricing;
  const given = isFor(atHand, contactId) ? atHand : undefined;
  const productIds = [...new Set(lines.flatMap(({ productId }) => productId ?? []))].filter(
    (id) => !given?.products[id],
  );
  const needsReading = productIds.length > 0 || (!given && contactId !== null);
  const { data, isPlaceholderData, isLoadingError, refetch } = useLedgerQuery(
    lineFacts,
    { contactId, side, pricesIncludeVat: pricesIncludeVat ? 1 : 0, productIds },
    { enabled: needsReading },
  );
  const facts =
    given && data ? { ...given, products: { ...data.products, ...given.products } } : (given ?? data);
  return {
    ...previewLines(lines, pricing, shop, needsReading ? facts : given),
    known: !needsReading || (data !== undefined && !isPlaceholderData),
    retry: needsReading && isLoadingError ? () => void refetch() : null,
  };
}
