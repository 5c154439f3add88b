import { useTranslation } from "react-i18next";
import { useFormat } from "@/shared/format/useFormat";
import type { LineNote, PricedLine, PricedLines, Pricing } from "./pricing";

interface LineMessages {
  problem: string | undefined;
  notes: string[];
}

export function useLineMessages({ problem, notes }: PricedLine, { currency }: Pricing): LineMessages {
  const { t } = useTranslation();
  const format = useFormat();

  function sentenceOf(note: LineNote): string {
    if (note.kind === "repriced")
      return t("lines.notes.repriced", { price: format.money(note.was, currency) });
    if (note.kind !== "short") return t(`lines.notes.${note.kind}`);
    const { here, elsewhere } = note;
    const qty = format.qty(here);
    if (!elsewhere) return t("lines.notes.short", { qty });
    return t("lines.notes.shortHere", {
      qty,
      warehouse: elsewhere.warehouseName,
      there: format.qty(elsewhere.qty),
    });
  }

  return { problem: problem && t(`lines.problems.${problem}`, { currency }), notes: notes.map(sentenceOf) };
}

/** Why the lines cannot be saved, naming the first line at fault. */
export function useLinesProblem({ rows, totals, pricing }: PricedLines): string | undefined {
  const { t } = useTranslation();
  const row = rows.find(({ problem }) => problem);
  if (!row?.problem) return totals ? undefined : t("lines.totalTooLarge");
  const value = t(`lines.problems.${row.problem}`, { currency: pricing.currency });
  return t("form.labelled", { label: row.line.description, value });
}
