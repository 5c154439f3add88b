import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/shared/components";
import type { Choosing } from "./usePieces";

export function PiecesHeading({ title, choosing }: { title: string; choosing: Choosing }): ReactElement {
  const { t } = useTranslation();
  const { lines, chooseOnly } = choosing;
  const hasAll = lines.every(({ chosen, remaining }) => chosen === remaining);
  const label = t(hasAll ? "common.clear" : "documents.pieces.everything");
  const all = lines.map(({ position, remaining }) => ({ position, qty: remaining }));
  return <Section title={title} action={{ label, onPress: () => chooseOnly(hasAll ? [] : all) }} />;
}
