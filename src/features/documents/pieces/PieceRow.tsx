import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CheckboxRow, Inline, Row } from "@/shared/components";
import { QuantityInput } from "@/shared/form";
import { space } from "@/shared/theme";
import type { Choosing, OpenLine } from "./usePieces";

type Purpose = "take" | "return";

export function faultText(t: TFunction, { fault }: OpenLine, purpose: Purpose): string | undefined {
  if (fault !== "tooMany") return fault ? t(`refusals.${fault}`) : undefined;
  return t(purpose === "take" ? "refusals.aboveWhatIsLeft" : "refusals.returnAboveSold");
}

interface PieceRowProps {
  line: OpenLine;
  purpose: Purpose;
  meta: string;
  /** Without it the line is taken whole. */
  onChoose?: Choosing["choose"];
  /** A further field, beside the quantity. */
  children?: ReactNode;
}

export function PieceRow({ line, purpose, meta, onChoose, children }: PieceRowProps): ReactElement {
  const { t } = useTranslation();
  const { position, description, chosen } = line;
  return (
    <>
      {onChoose ? (
        <CheckboxRow
          title={description}
          meta={meta}
          checked={chosen !== undefined}
          onChange={(checked) => onChoose(position, checked ? line.remaining : undefined)}
        />
      ) : (
        <Row title={description} meta={meta} />
      )}
      {chosen !== undefined && (!!onChoose || !!children) && (
        // The key stops a recycled row from showing another line's typing.
        <View key={position} style={styles.fields}>
          <Inline minWidth={110}>
            {onChoose && (
              <QuantityInput
                hideLabel
                label={t(`documents.pieces.quantityOf.${purpose}`, { name: description })}
                unit={line.unit}
                value={chosen}
                onChange={(qty) => onChoose(position, qty)}
                error={faultText(t, line, purpose)}
              />
            )}
            {children}
          </Inline>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingHorizontal: space.md, paddingBottom: space.md } });
