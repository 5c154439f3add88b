import { contactById, type FoundContact } from "@/ledger/contacts/search";
import type { Source } from "@/ledger/documents/pieces";
import { arrivalsOf, type Arrival } from "@/ledger/documents/posting";
import type { LineInput } from "@/ledger/documents/pricing";
import type { Currency } from "@/ledger/money/currency";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { isNewCost } from "@/ledger/prices/costRise";
import { attempted, Refusal } from "@/ledger/refusal";
import type { BatchDetail } from "@/ledger/stock/batches";
import { againstOrder, orderToReceive } from "@/ledger/stock/orders";
import type { StockEntry } from "@/ledger/stock/receive";
import { usePricedLines } from "@/shared/business/lines";
import type { LivePrices } from "@/shared/business/lines/usePricedLines";
import { useLedgerQuery, useShop } from "@/shared/data";
import type { StockEntryWork } from "./work";

export interface Receiving {
  supplier: FoundContact | null;
  /** Without a supplier there is no bill. */
  billing: StockEntryWork["billing"];
  order: Source | undefined;
  /** How many of its lines would still be awaited. */
  waiting: number;
  /** Stock moves through an invoice or a delivery note, which has VAT. */
  isDocument: boolean;
  currency: Currency;
  needsRate: boolean;
  priced: LivePrices;
  /** What each line's goods cost in the base currency, by the line's key. */
  arrivals: Map<number, Arrival>;
  stockEntryOf: (lines: LineInput[], warehouseId: number) => StockEntry;
}

/** All that follows from what has been typed into a stock entry. */
export function useReceiving(work: StockEntryWork, corrected: BatchDetail | undefined): Receiving {
  const shop = useShop();
  const { supplierId, orderId } = work;
  const read = { keepPrevious: false };
  const found = useLedgerQuery(contactById, supplierId ?? 0, { ...read, enabled: supplierId !== null });
  const ordered = useLedgerQuery(orderToReceive, orderId ?? 0, { ...read, enabled: orderId !== null });
  const supplier = (supplierId !== null && found.data) || null;
  const order = orderId === null ? undefined : ordered.data;
  const billing = supplier ? work.billing : "none";
  const isDocument = billing !== "none" || order !== undefined;

  // A stock entry is stored in the base currency, so that is what its correction starts from.
  const isStored = corrected?.supplierId === supplierId && !isDocument;
  const currency = supplier && !isStored ? supplier.currency : shop.baseCurrency;
  const needsRate = currency !== shop.baseCurrency;
  const rate = needsRate ? work.rate : null;

  const lines = work.withoutVat ? work.lines.map((line) => ({ ...line, vatRate: 0 })) : work.lines;
  const against =
    order &&
    againstOrder(
      order,
      lines.map((line) => ({ ...line, packSize: line.pack?.size ?? null })),
    );
  const live = usePricedLines(lines, {
    side: "purchase",
    currency,
    contactId: supplier?.id ?? null,
    pricesIncludeVat: false,
    bill: against?.bill,
    shows: isDocument ? undefined : "costs",
  });
  const isRead =
    (supplierId === null || found.data !== undefined) && !(orderId !== null && ordered.isPending);

  const totalled = live.rows.filter(({ amounts }) => amounts);
  const arrived = attempted(() => arrivalsOf({ lines: live.totals?.lines ?? [], currency, rate }, shop));
  const arrivals = new Map(
    (arrived instanceof Refusal ? [] : arrived).map((arrival) => [
      totalled[arrival.position]?.line.key ?? 0,
      arrival,
    ]),
  );

  function stockEntryOf(inputs: LineInput[], warehouseId: number): StockEntry {
    const { date, note, reference, accountId, givesUpRest } = work;
    return {
      lines: inputs.map(({ unitPrice, ...line }, at) => {
        const row = live.rows[at];
        const arrival = row && arrivals.get(row.line.key);
        const isNew = !!row?.product && !!arrival && isNewCost(row.product, arrival, row.line.pack);
        const follows =
          row?.product?.purchasePrice === NO_PRICE ? "price" : isNew && work.follows[line.productId ?? 0];
        return {
          ...line,
          unitCost: unitPrice,
          setsPurchasePrice: !!follows,
          keepsMargin: follows === "margin",
        };
      }),
      ...{ warehouseId, note, rate },
      date: date ?? undefined,
      supplierId: supplier?.id,
      invoice:
        billing === "none" ? undefined : { reference, accountId: billing === "paid" ? accountId : null },
      order: order && { id: order.id, givesUpRest },
    };
  }

  return {
    ...{ supplier, billing, order, isDocument, currency, needsRate, arrivals, stockEntryOf },
    waiting: against?.waiting ?? 0,
    // Until the supplier has been read the currency is not known, so no line is offered for editing.
    priced: isRead
      ? live
      : { ...live, rows: [], known: false, retry: found.isLoadingError ? () => void found.refetch() : null },
  };
}
