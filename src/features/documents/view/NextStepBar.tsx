import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { piecesInStock } from "@/ledger/documents/outlook";
import { piecesLeft, qtyLeft, type Piece } from "@/ledger/documents/pieces";
import type { DocumentView } from "@/ledger/documents/view";
import { inUnitOf, LimitWarning, StockWarning } from "@/shared/business/papers";
import { Button } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import type { DocumentActions } from "./useDocumentActions";

/** The main button, under the other ways on and what there is to warn of. */
export function NextStepBar({
  view,
  actions,
}: {
  view: DocumentView;
  actions: DocumentActions;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { step, steps } = actions;
  const [main, ...beside] = actions.buttons;
  const to = step?.convertsTo;
  const inStock = view.type === "order" && step?.short.length ? piecesInStock(view) : [];

  /** It names the quantities where one line is short, and some of that line is there. */
  function takeLabel(pieces: readonly Piece[]): string {
    const qtyAt = new Map(pieces.map(({ position, qty }) => [position, qty]));
    const [cut, ...others] = piecesLeft(view).filter(({ position, qty }) => qtyAt.get(position) !== qty);
    const [taken, line] = [qtyAt.get(cut?.position ?? -1), view.lines[cut?.position ?? -1]];
    return taken && line && others.length === 0
      ? t("documents.view.takeSome", {
          taken: inUnitOf(line, taken, { t, format }),
          rest: inUnitOf(line, qtyLeft(line) - taken, { t, format }),
        })
      : t("documents.view.takeInStock");
  }

  return (
    <>
      {step && (
        <StockWarning
          short={step.short}
          action={
            to && inStock.length > 0
              ? { label: takeLabel(inStock), onPress: () => steps.convert(to, inStock) }
              : undefined
          }
        />
      )}
      {step && view.contact && (
        <LimitWarning name={view.contact.name} over={step.overLimit} currency={view.currency} />
      )}
      {beside.length > 0 && (
        <View style={styles.beside}>
          {beside.map(({ label, onPress }) => (
            <Button
              key={label}
              compact
              variant="secondary"
              label={label}
              onPress={onPress}
              style={styles.way}
            />
          ))}
        </View>
      )}
      {main && <Button label={main.label} onPress={main.onPress} busy={steps.busy} />}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", gap: space.sm },
  way: { flexGrow: 1, flexShrink: 1, minWidth: 64, paddingHorizontal: space.sm },
});
