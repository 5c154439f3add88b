import { useTranslation } from "react-i18next";
import { useFormat } from "@/shared/format/useFormat";
import { errorMessage } from "@/shared/i18n/errorMessage";
import type { LineNote, PricedLine, PricedLines, LineSetting } from "./preview";

interface LineMessages {
  problem: string | undefined;
  notes: string[];
}

export function useLineMessages({ problem, notes }: PricedLine, { currency }: LineSetting): LineMessages {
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
export function useLinesProblem({ rows, refusal, pricing }: PricedLines): string | undefined {
  const { t } = useTranslation();
  const row = rows.find(({ problem }) => problem);
  if (!row?.problem) {
    if (!refusal) return undefined;
    return refusal.code === "tooLarge" ? t("lines.totalTooLarge") : errorMessage(t, refusal);
  }
  const value = t(`lines.problems.${row.problem}`, { currency: pricing.currency });
  return t("form.labelled", { label: row.line.description, value });
}
