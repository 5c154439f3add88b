import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/ledger/dates/calendar";
import { followerOf, type Conversion } from "@/ledger/documents/convert";
import { needsRate, nextTypesOf, type FollowerType } from "@/ledger/documents/model";
import { piecesInStock } from "@/ledger/documents/outlook";
import { piecesLeft, priceFollower } from "@/ledger/documents/pieces";
import type { DocumentView } from "@/ledger/documents/view";
import type { ExchangeRate } from "@/ledger/money/exchangeRate";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { Money } from "@/ledger/money/units";
import { attempted, Refusal } from "@/ledger/refusal";
import { labelled } from "@/shared/business/debts/plainText";
import { useShop } from "@/shared/data";
import { faultText } from "../pieces/PieceRow";
import { usePieces, type Choosing } from "../pieces/usePieces";
import { oneOf } from "../routes";

export interface Typed {
  to: FollowerType;
  /** Null is today. */
  date: IsoDate | null;
  dueDate: IsoDate | null;
  reference: string;
  rate: ExchangeRate | null;
  /** By position. Null while one is empty or unreadable. */
  prices: Record<number, UnitPrice | null>;
  total: Money | null;
}

export interface Taking {
  typed: Typed;
  change: (changes: Partial<Typed>) => void;
  setTotalUnreadable: (unreadable: boolean) => void;
  choosing: Choosing;
  /** It becomes a supplier's bill, which has their prices and total. */
  isBill: boolean;
  asksRate: boolean;
  isChanged: boolean;
  /** What the lines come to, before and after the supplier's own total. */
  linesTotal: Money;
  total: Money;
  conversion: Conversion;
  /** Why it cannot be saved yet. */
  problem: string | Refusal | null;
}

/** A conversion that is being prepared: part of an order, or a supplier's paper as they wrote it. */
export function useTaking(view: DocumentView, usualWay: FollowerType): Taking {
  const { t } = useTranslation();
  const shop = useShop();
  const params = useLocalSearchParams();
  const isOrder = view.type === "order";
  const choosing = usePieces(view, () => {
    const inStock = isOrder && view.side === "sale" ? piecesInStock(view) : [];
    return inStock.length > 0 ? inStock : piecesLeft(view);
  });
  const [start] = useState<Typed>({
    to: oneOf(nextTypesOf(view), params.to) ?? usualWay,
    date: null,
    dueDate: null,
    reference: followerOf(view, usualWay).reference ?? "",
    rate: view.rate,
    prices: {},
    total: null,
  });
  const [typed, setTyped] = useState(start);
  const [isTotalUnreadable, setTotalUnreadable] = useState(false);
  const { to, rate, reference } = typed;
  const { pieces, faulty } = choosing;
  const isBill = view.side === "purchase" && to === "invoice";
  const asksRate = view.side === "purchase" && view.currency !== shop.baseCurrency;

  const billed = (isBill ? pieces : []).map(({ position }) => ({
    position,
    unitPrice: typed.prices[position],
  }));
  const unpriced = billed.find(({ unitPrice }) => unitPrice === null);
  const lines = {
    lines: isOrder ? pieces : undefined,
    prices: isBill
      ? billed.flatMap(({ position, unitPrice }) => (unitPrice ? [{ position, unitPrice }] : []))
      : undefined,
  };
  const conversion: Conversion = {
    ...{ id: view.id, to, reference, rate, ...lines },
    date: typed.date ?? undefined,
    dueDate: to === "invoice" ? typed.dueDate : null,
    total: (isBill ? typed.total : null) ?? undefined,
  };
  const ofLines = attempted(() => priceFollower(view, lines));
  const priced = attempted(() => priceFollower(view, conversion));
  const linesTotal = ofLines instanceof Refusal ? 0 : ofLines.total;

  function problem(): Taking["problem"] {
    if (faulty) return labelled(t, faulty.description, faultText(t, faulty, "take") ?? "");
    if (unpriced)
      return labelled(t, view.lines[unpriced.position]?.description ?? "", t("documents.take.priceMissing"));
    if (pieces.length === 0) return t("documents.take.choose");
    if (isBill && isTotalUnreadable) return labelled(t, t("documents.take.total"), t("refusals.notANumber"));
    if (priced instanceof Refusal) return priced;
    return !rate && needsRate({ ...followerOf(view, to), ...priced }, shop) ? t("stock.rate.required") : null;
  }

  return {
    ...{ typed, choosing, isBill, asksRate, linesTotal, conversion, setTotalUnreadable },
    change: (changes) => setTyped((last) => ({ ...last, ...changes })),
    isChanged: choosing.isChanged || JSON.stringify({ ...typed, to: start.to }) !== JSON.stringify(start),
    total: priced instanceof Refusal ? linesTotal : priced.total,
    problem: problem(),
  };
}
