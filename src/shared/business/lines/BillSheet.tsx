import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { applyBill } from "@/ledger/documents/bill";
import { totalsOf } from "@/ledger/documents/totals";
import { PERCENT_DIGITS, type Money } from "@/ledger/money/units";
import { attempted, Refusal } from "@/ledger/refusal";
import { Button, FittedText, Sheet, Text, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { Keypad, useKeyedAmount } from "@/shared/keypad";
import { makeStyles, radius, space } from "@/shared/theme";
import type { PricedLines } from "./preview";
import { billFor, type TypedBill } from "./typedBill";

interface BillSheetProps {
  priced: PricedLines;
  /** The sheet closes after it. */
  onChange: (bill: TypedBill) => void;
  onClose: () => void;
}

/** One number, then what it is: the agreed total, an amount off, or a percentage off. It is open while mounted. */
export function BillSheet({ priced, onChange, onClose }: BillSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, side, pricesIncludeVat, bill: { roundTo } = {} } = priced.pricing;
  const { amount, keypad } = useKeyedAmount(currency);
  const percent = keypad.keyed.read(PERCENT_DIGITS).value;
  const [asked, setAsked] = useState(false);
  const lines = priced.rows.flatMap(({ amounts }) => amounts ?? []);
  const sum = attempted(() => totalsOf(lines).total);
  const full = sum instanceof Refusal ? 0 : sum;
  const money = (value: Money): string => format.money(value, currency);

  function choose(bill: TypedBill): void {
    onChange({ ...bill, roundTo });
    onClose();
  }

  function totalAfter(bill: TypedBill | null): Money | null {
    const after =
      bill &&
      attempted(() => applyBill(lines, billFor({ ...bill, roundTo }, lines, currency), pricesIncludeVat));
    return after && !(after instanceof Refusal) ? after.total : null;
  }

  // A supplier's total is a fact of their paper, so it stands while its lines are put right.
  const agreedOn = side === "sale" ? full : undefined;
  const ways = [
    { name: "total", bill: amount === null ? null : { total: amount, agreedOn, currency } },
    { name: "off", bill: amount === null ? null : { off: amount, currency } },
    { name: "percent", bill: percent === null ? null : { offPercent: percent } },
  ] as const;
  const offered = ways.map((way) => ({ ...way, total: totalAfter(way.bill) }));
  const fitsNone = offered.every(({ total }) => total === null);
  const { total, off, offPercent } = priced.bill;

  function problem(): string | undefined {
    if (!fitsNone) return undefined;
    if (amount !== null) return t("lines.bill.tooMuch");
    return keypad.error ?? (asked ? t("keypad.empty") : undefined);
  }

  return (
    <Sheet
      visible
      title={t("lines.bill.title", { amount: money(full) })}
      onClose={onClose}
      footer={
        <>
          <View style={styles.ways}>
            {offered.map(({ name, bill, total: after }) => (
              <Touchable
                key={name}
                disabled={after === null && keypad.keyed.text !== ""}
                onPress={() => (bill ? choose(bill) : setAsked(true))}
                style={styles.way}
              >
                <Text variant="label" color="accent" align="center">
                  {t(`lines.bill.${name}`)}
                </Text>
                <FittedText variant="meta" color="secondary">
                  {after === null ? "–" : money(after)}
                </FittedText>
              </Touchable>
            ))}
          </View>
          {(total ?? off ?? offPercent) !== undefined && (
            <Button compact variant="plain" label={t("lines.bill.none")} onPress={() => choose({})} />
          )}
        </>
      }
    >
      <Keypad
        {...keypad}
        unit={null}
        label={t("common.amount")}
        hint={t("lines.bill.hint")}
        error={problem()}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ways: { flexDirection: "row", gap: space.xs },
  way: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTile,
  },
}));
