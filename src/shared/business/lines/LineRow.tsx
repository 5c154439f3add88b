import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shownAmount } from "@/ledger/documents/totals";
import { ONE_UNIT } from "@/ledger/money/units";
import { Amount, FittedText, Icon, IconButton, Text, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { makeStyles, radius, space } from "@/shared/theme";
import { LastTimeOffer } from "./LastTimeOffer";
import type { LineSetting, PricedLine } from "./preview";
import type { LineActions } from "./useLineActions";
import { useLineMessages } from "./useLineMessages";

interface LineRowProps {
  row: PricedLine;
  pricing: LineSetting;
  actions: LineActions;
  beneath?: (row: PricedLine) => ReactNode;
}

export const LineRow = memo(function LineRow({ row, pricing, actions, beneath }: LineRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { line, unitPrice, amounts, unit, discount, problem, notes, lastTime } = row;
  const { currency, shows } = pricing;
  const { key, description: name } = line;
  const qty = format.qty(line.qty);
  const isPriced = shows !== "quantities";

  function eachText(): string | null {
    if (!isPriced || unitPrice === null || (line.qty === ONE_UNIT && discount === 0)) return unit;
    const price = format.money(unitPrice, currency);
    return unit ? t("lines.perUnit", { price, unit }) : t("lines.each", { price });
  }
  const each = eachText();

  return (
    <View testID="line" style={styles.row}>
      <View style={styles.top}>
        <Touchable accessibilityHint={t("lines.edit")} onPress={() => actions.edit(row)} style={styles.main}>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.figures}>
            {isPriced && amounts && (
              <Amount
                color="accent"
                value={shownAmount(amounts, pricing.pricesIncludeVat)}
                currency={currency}
              />
            )}
            {!!each && <Text variant="meta">{each}</Text>}
            {discount > 0 && !shows && (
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
              onPress={() => actions.step(key, -1)}
            />
          ) : (
            <IconButton
              icon="trash-can-outline"
              label={t("lines.remove", { name })}
              onPress={() => actions.remove(line)}
            />
          )}
          <Touchable
            aria-label={t("lines.quantityOf", { name, qty })}
            onPress={() => actions.edit(row, "qty")}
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
            onPress={() => actions.step(key, 1)}
          />
        </View>
      </View>
      {(!!problem || notes.length > 0) && <Remarks row={row} pricing={pricing} />}
      {lastTime && (
        <LastTimeOffer {...{ row, lastTime, pricing }} onUse={(changes) => actions.change(key, changes)} />
      )}
      {beneath && <View style={styles.beneath}>{beneath(row)}</View>}
    </View>
  );
});

function Remarks({ row, pricing }: Pick<LineRowProps, "row" | "pricing">): ReactElement {
  const { problem, notes } = useLineMessages(row, pricing);
  return (
    <>
      {!!problem && <Remark tone="danger" message={problem} />}
      {notes.map((note) => (
        <Remark key={note} tone="warning" message={note} />
      ))}
    </>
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
  beneath: { gap: space.xs, paddingBottom: space.sm, paddingEnd: space.sm },
}));
