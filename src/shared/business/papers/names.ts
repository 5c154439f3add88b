import type { TFunction } from "i18next";
import type { DocumentLine, DocumentType, Kind, LedgerDocument } from "@/ledger/documents/model";
import { shownAmount } from "@/ledger/documents/totals";
import type { Money, Quantity } from "@/ledger/money/units";
import type { Translator } from "@/shared/i18n/translator";
import { quantityText } from "../stock/quantityText";

export type Voice = Pick<Translator, "t" | "format">;

export const kindName = (t: TFunction, { side, type }: Kind): string => t(`documents.kinds.${side}.${type}`);

export const contactLabel = (t: TFunction, { side }: Pick<Kind, "side">): string =>
  t(side === "sale" ? "common.customer" : "common.supplier");

/** Null for the types that have no second date. */
export const dueDateLabel = (t: TFunction, type: DocumentType): string | null =>
  type === "delivery" || type === "return"
    ? null
    : t(type === "invoice" ? "collections.dueDate" : `documents.dueDates.${type}`);

/** A quantity in a line's own unit: "7.5 kg", "4 cases". */
export function inUnitOf({ unit, packSize }: DocumentLine, qty: Quantity, voice: Voice): string {
  const { plain, packs } = quantityText(voice);
  return packSize !== null && unit ? packs(qty, unit) : plain(qty, unit);
}

/** A line's amount has VAT in it only where its price does. */
export const lineAmount = (line: DocumentLine, { pricesIncludeVat }: LedgerDocument): Money =>
  shownAmount(line, pricesIncludeVat === 1);

/** "2 kg × €10.00 · 5% off". */
export function lineTerms(line: DocumentLine, { currency }: LedgerDocument, voice: Voice): string {
  const { t, format } = voice;
  const terms = t("documents.view.terms", {
    qty: inUnitOf(line, line.qty, voice),
    price: format.money(line.unitPrice, currency),
  });
  return line.discount ? `${terms} · ${t("lines.off", { percent: format.percent(line.discount) })}` : terms;
}
