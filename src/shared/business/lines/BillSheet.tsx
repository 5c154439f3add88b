import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { applyBill } from "@/ledger/documents/bill";
import { PERCENT_DIGITS, type Money } from "@/ledger/money/units";
import { unlessRefused } from "@/ledger/refusal";
import { Button, Sheet } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { Keypad, Meanings, useKeyedAmount } from "@/shared/keypad";
import { agreedTotal, countedLines, fullTotal, type PricedLines } from "./preview";
import { billFor, type TypedBill } from "./typedBill";

interface BillSheetProps {
  priced: PricedLines;
  /** The sheet closes after it. */
  onChange: (bill: TypedBill) => void;
  onClose: () => void;
}

/** One number, then what it is: the agreed total, an amount off, or a percentage off. It is open while mounted. */
export function BillSheet({ priced, onChange, onClose }: BillSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, pricesIncludeVat, bill: { roundTo } = {} } = priced.pricing;
  const { amount, keypad } = useKeyedAmount(currency);
  const percent = keypad.keyed.read(PERCENT_DIGITS).value;
  const [asked, setAsked] = useState(false);
  const lines = countedLines(priced);
  const money = (value: Money): string => format.money(value, currency);

  function choose(bill: TypedBill): void {
    onChange({ ...bill, roundTo });
    onClose();
  }

  const totalAfter = (bill: TypedBill | null): Money | null =>
    bill &&
    unlessRefused(
      () => applyBill(lines, billFor({ ...bill, roundTo }, lines, currency), pricesIncludeVat).total,
    );

  const ways = [
    { name: "total", bill: amount === null ? null : agreedTotal(priced, amount) },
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
      title={t("lines.bill.title", { amount: money(fullTotal(priced)) })}
      onClose={onClose}
      footer={
        <>
          <Meanings
            meanings={offered.map(({ name, bill, total: after }) => ({
              label: t(`lines.bill.${name}`),
              outcome: after === null ? null : money(after),
              disabled: after === null && keypad.keyed.text !== "",
              onPress: () => (bill ? choose(bill) : setAsked(true)),
            }))}
          />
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
        hint={t("keypad.meaningHint")}
        error={problem()}
      />
    </Sheet>
  );
}
