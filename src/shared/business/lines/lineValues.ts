import {
  amountAt,
  netPrice,
  priceForAmount,
  termsForAmount,
  type LinePack,
  type UsualPrice,
} from "@/ledger/documents/pricing";
import type { LineTerms } from "@/ledger/documents/totals";
import { NO_PRICE, type UnitPrice } from "@/ledger/money/unitPrice";
import { checkSigned, HUNDRED_PERCENT, type Money, type Percent, type Quantity } from "@/ledger/money/units";
import { qtyWorth } from "@/ledger/picking/portion";
import { unlessRefused } from "@/ledger/refusal";

/** The numbers of a line's sheet. An empty or unreadable field is null. */
export interface Figures {
  qty: Quantity | null;
  unitPrice: UnitPrice | null;
  discount: Percent | null;
  total: Money | null;
}

/** The stock unit, or a pack. */
export interface Measure {
  label: string;
  pack: LinePack | undefined;
  /** Its price while none is typed. */
  usual: UsualPrice | null;
}

/** What a line's sheet opens with. A `total` counts as typed. */
export interface LineValues extends Figures {
  description: string;
  unit: string;
  /** Which of the measures. */
  measure: number;
  vatRate: Percent | null;
}

export interface SavedLine extends LineTerms, Pick<LineValues, "description" | "measure"> {
  unit: string | null;
  /** The typed total, where it set the quantity. */
  worth: Money | null;
}

/** What a typed total changes: the quantity of goods that are sold by the sum, and otherwise the price. */
export type TotalSets = "qty" | "unitPrice";

export function totalOf({ qty, unitPrice, discount }: Omit<Figures, "total">): Money | null {
  if (qty === null || unitPrice === null) return null;
  return unlessRefused(() => checkSigned(amountAt(qty, { unitPrice, discount: discount ?? 0 }), "unitPrice"));
}

/** The figure that follows from the typed total and the others. Empty while one of those is missing. */
export function fromTotal({ qty, unitPrice, discount, total }: Figures, sets: TotalSets): Partial<Figures> {
  const off = discount ?? 0;
  if (total === null || total < 0 || off < 0 || off >= HUNDRED_PERCENT) return {};
  if (sets === "unitPrice") return qty && qty > 0 ? { unitPrice: priceForAmount(total, qty, off) } : {};
  const price = unitPrice && netPrice({ unitPrice, discount: off });
  return price && price !== NO_PRICE && total > 0 ? { qty: unlessRefused(() => qtyWorth(total, price)) } : {};
}

/** The terms that reach a typed total which the price alone misses. */
export function exactTerms(figures: Figures): UsualPrice | null {
  const { qty, discount, total } = figures;
  const isMissed = totalOf(figures) !== total && fromTotal(figures, "unitPrice").unitPrice;
  return isMissed && qty && total ? unlessRefused(() => termsForAmount(total, qty, discount ?? 0)) : null;
}
