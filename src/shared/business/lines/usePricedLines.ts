import { lineFacts } from "@/ledger/documents/lineFacts";
import { useLedgerQuery, useShop } from "@/shared/data";
import type { Line } from "./model";
import { priceLines, type PricedLines, type Pricing } from "./pricing";

/** The lines with their live amounts, warnings and totals, and the input that saves them. */
export function usePricedLines(lines: readonly Line[], pricing: Pricing): PricedLines {
  const { baseCurrency } = useShop();
  const { side, currency, contactId, pricesIncludeVat } = pricing;
  const { data } = useLedgerQuery(lineFacts, {
    productIds: [...new Set(lines.flatMap(({ productId }) => productId ?? []))],
    lastWith:
      contactId === null || currency === baseCurrency
        ? null
        : { contactId, side, pricesIncludeVat: pricesIncludeVat ? 1 : 0 },
  });
  return priceLines(lines, pricing, baseCurrency, data);
}
