import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { Refusal } from "@/ledger/refusal";
import { useFormat } from "@/shared/format/useFormat";
import { errorMessage } from "@/shared/i18n/errorMessage";
import { useQuantityText } from "../stock/useQuantityText";
import type { LineNote, PricedLine, PricedLines, LineSetting } from "./preview";

interface LineMessages {
  problem: string | undefined;
  notes: string[];
}

export function useLineMessages(
  { problem, notes, product }: PricedLine,
  { currency }: LineSetting,
): LineMessages {
  const { t } = useTranslation();
  const format = useFormat();
  const quantity = useQuantityText();
  const inPacks = (units: number): string => quantity.inPacks(units, product ?? { unit: null, packs: [] });

  function sentenceOf(note: LineNote): string {
    if (note.kind === "repriced")
      return t("lines.notes.repriced", { price: format.money(note.was, currency) });
    if (note.kind !== "short") return t(`lines.notes.${note.kind}`);
    const { here, elsewhere } = note;
    const qty = here > 0 && inPacks(here);
    if (!elsewhere) return qty ? t("lines.notes.only", { qty }) : t("lines.notes.none");
    const there = { warehouse: elsewhere.warehouseName, there: inPacks(elsewhere.qty) };
    return qty ? t("lines.notes.onlyHere", { qty, ...there }) : t("lines.notes.noneHere", there);
  }

  return { problem: problem && t(`lines.problems.${problem}`, { currency }), notes: notes.map(sentenceOf) };
}

export const totalProblem = (t: TFunction, refusal: Refusal | null | undefined): string =>
  refusal && refusal.code !== "tooLarge" ? errorMessage(t, refusal) : t("lines.totalTooLarge");

/** Why the lines cannot be saved, naming the first line at fault. */
export function useLinesProblem({ rows, refusal, pricing }: PricedLines): string | undefined {
  const { t } = useTranslation();
  const row = rows.find(({ problem }) => problem);
  if (!row?.problem) return refusal ? totalProblem(t, refusal) : undefined;
  const value = t(`lines.problems.${row.problem}`, { currency: pricing.currency });
  return t("form.labelled", { label: row.line.description, value });
}
