import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shownAmount } from "@/ledger/documents/totals";
import { ONE_UNIT } from "@/ledger/money/units";
import { Amount, FittedText, Icon, IconButton, Text, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { makeStyles, radius, space } from "@/shared/theme";
import type { LineSetting, PricedLine } from "./preview";
import { useLineMessages } from "./useLineMessages";

interface LineRowProps {
  row: PricedLine;
  pricing: LineSetting;
  onEdit: (focus?: "qty") => void;
  onStep: (units: 1 | -1) => void;
  onRemove: () => void;
}

export function LineRow({ row, pricing, onEdit, onStep, onRemove }: LineRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { problem, notes } = useLineMessages(row, pricing);
  const { line, unitPrice, amounts, unit, discount } = row;
  const name = line.description;
  const qty = format.qty(line.qty);
  const price = unitPrice === null ? null : format.money(unitPrice, pricing.currency);
  const each = price && (unit ? t("lines.perUnit", { price, unit }) : t("lines.each", { price }));

  return (
    <View testID="line" style={styles.row}>
      <View style={styles.top}>
        <Touchable accessibilityHint={t("lines.edit")} onPress={() => onEdit()} style={styles.main}>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.figures}>
            {amounts && (
              <Amount
                color="accent"
                value={shownAmount(amounts, pricing.pricesIncludeVat)}
                currency={pricing.currency}
              />
            )}
            {(line.qty !== ONE_UNIT || discount > 0) && !!each && <Text variant="meta">{each}</Text>}
            {discount > 0 && (
              <Text variant="meta">{t("lines.off", { percent: format.percent(discount) })}</Text>
            )}
          </View>
        </Touchable>
        <View style={styles.stepper}>
          {line.qty > ONE_UNIT ? (
            <IconButton
              variant="tinted"
              repeatable
              icon="minus"
              label={t("lines.fewer", { name })}
              onPress={() => onStep(-1)}
            />
          ) : (
            <IconButton icon="trash-can-outline" label={t("lines.remove", { name })} onPress={onRemove} />
          )}
          <Touchable
            aria-label={t("lines.quantityOf", { name, qty })}
            onPress={() => onEdit("qty")}
            style={styles.qty}
          >
            <View style={styles.box}>
              <FittedText variant="section" align="center">
                {qty}
              </FittedText>
            </View>
          </Touchable>
          <IconButton
            variant="tinted"
            repeatable
            icon="plus"
            label={t("lines.more", { name })}
            onPress={() => onStep(1)}
          />
        </View>
      </View>
      {!!problem && <Remark tone="danger" message={problem} />}
      {notes.map((note) => (
        <Remark key={note} tone="warning" message={note} />
      ))}
    </View>
  );
}

function Remark({ tone, message }: { tone: "danger" | "warning"; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.remark}>
      <Icon name={tone === "danger" ? "alert-circle" : "alert-outline"} size={16} color={tone} />
      <Text variant="meta" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingStart: space.md, paddingEnd: space.xs, backgroundColor: colors.card },
  // On a narrow phone with large text, the stepper takes a line of its own.
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  main: { flexGrow: 1, flexBasis: 100, justifyContent: "center", paddingVertical: space.sm },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  stepper: { flexDirection: "row", alignItems: "center" },
  qty: { maxWidth: 110, justifyContent: "center" },
  box: {
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.line,
  },
  remark: {
    flexDirection: "row",
    gap: space.xs,
    marginTop: -space.xs,
    paddingBottom: space.sm,
    paddingEnd: space.sm,
  },
  message: { flex: 1 },
}));
