import type { Account } from "@/ledger/accounts/model";
import { hasSide } from "@/ledger/contacts/model";
import { contactById, type FoundContact } from "@/ledger/contacts/search";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import type { Warehouse } from "@/ledger/stock/warehouses";
import { usePricedLines, type ChangeLines, type PricedLines } from "@/shared/business/lines";
import { useAccountChoice, useWarehouseChoice } from "@/shared/business/pickers";
import { useLedgerQuery, useShop } from "@/shared/data";
import type { WorkState } from "@/shared/data/workStore";
import type { Cart } from "@/store/cart";
import { settlementOf, type Settlement } from "../settlement";

export type SaleSheet =
  "products" | "newProduct" | "amount" | "customer" | "account" | "warehouse" | "date" | "payment";

/** The cart, with everything that it refers to as it is now. */
export interface Sale extends Settlement {
  cart: Cart;
  set: (changes: Partial<Cart>) => void;
  changeLines: ChangeLines;
  priced: PricedLines;
  total: Money;
  currency: Currency;
  /** Null for a walk-in, and for a chosen customer who can no longer be sold to. */
  customer: FoundContact | null;
  account: Account | null;
  warehouse: Warehouse | undefined;
  warehouses: Warehouse[];
  /** What the cart chose that has since been deleted or archived. */
  gone: ("contactId" | "warehouseId")[];
  /** False while any of these is still being read. */
  known: boolean;
  /** Set when one of them could not be read. It reads them again. */
  retry: (() => void) | null;
}

export function useSale({ content: cart, change }: WorkState<Cart>): Sale {
  const { baseCurrency, pricesIncludeVat } = useShop();
  const chosen = cart.contactId !== null;
  const contactRead = useLedgerQuery(contactById, cart.contactId ?? 0, {
    enabled: chosen,
    keepPrevious: false,
  });
  const contact = chosen ? contactRead.data : null;
  const customer = contact && !contact.archived && hasSide(contact.type, "sale") ? contact : null;
  const currency = customer?.currency ?? baseCurrency;
  const { account, read: accountsRead } = useAccountChoice(cart.accountId, currency);
  const { warehouse, warehouses, read: warehousesRead } = useWarehouseChoice(cart.warehouseId);
  const priced = usePricedLines(cart.lines, {
    side: "sale",
    currency,
    contactId: customer?.id ?? null,
    pricesIncludeVat: pricesIncludeVat === 1,
    leavingWarehouseId: warehouse?.id,
  });
  const total = priced.totals?.total ?? 0;

  const failed = [contactRead, accountsRead, warehousesRead].filter((read) => read.isLoadingError);
  const gone: Sale["gone"] = [];
  if (chosen && contact !== undefined && !customer) gone.push("contactId");
  if (warehouse && warehouse.id !== (cart.warehouseId ?? warehouse.id)) gone.push("warehouseId");

  return {
    ...settlementOf(cart, total, currency),
    cart,
    set: (changes) => change((last) => ({ ...last, ...changes })),
    changeLines: (update) => change((last) => ({ ...last, lines: update(last.lines) })),
    priced,
    total,
    currency,
    customer,
    account: account ?? null,
    warehouse,
    warehouses,
    gone,
    known: priced.known && contact !== undefined && account !== undefined && warehouse !== undefined,
    retry: failed.length > 0 ? () => failed.forEach((read) => void read.refetch()) : null,
  };
}
