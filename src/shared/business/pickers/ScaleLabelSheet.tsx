import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { setPreference, preferenceOf } from "@/ledger/business/preferences";
import { readingsOf, SCALE_LABELS, withRule, type Label, type LabelRule } from "@/ledger/codes/scale";
import { currencyDigits } from "@/ledger/money/currency";
import { fromDecimal } from "@/ledger/money/decimal";
import { QUANTITY_DIGITS } from "@/ledger/money/units";
import { Button, Chips, Field, Segmented, Sheet, Text } from "@/shared/components";
import { useLedgerOperation, useShop } from "@/shared/data";
import { MoneyInput, QuantityInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";

interface ScaleLabelSheetProps {
  /** The barcode of one label. */
  code: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** Learns how a scale's labels are read from one of them, and from what is printed on it. It is open while mounted. */
export function ScaleLabelSheet({ code, onSaved, onClose }: ScaleLabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { attempt, busy } = useLedgerOperation(setPreference);
  const [carries, setCarries] = useState<LabelRule["carries"]>("weight");
  const [typed, setTyped] = useState<number | null>();
  const [chosenCode, setChosenCode] = useState<number>();
  const [submitted, setSubmitted] = useState(false);

  const moneyDigits = currencyDigits(shop.baseCurrency);
  const readings = readingsOf(code, carries, moneyDigits);
  const figureOf = ({ figure }: Label): number =>
    fromDecimal(figure, carries === "weight" ? QUANTITY_DIGITS : moneyDigits);
  const printed = typed === undefined ? (readings.map(figureOf)[0] ?? null) : typed;
  const fitting = readings.filter((reading) => figureOf(reading) === printed);
  const label = fitting.find((reading) => Number(reading.code) === chosenCode) ?? fitting[0];

  function save(): void {
    setSubmitted(true);
    if (!label) return;
    attempt(
      { name: SCALE_LABELS.name, value: withRule(preferenceOf(shop, SCALE_LABELS), label.rule) },
      () => {
        onClose();
        onSaved?.();
      },
    );
  }

  const figure = {
    label: t(`scanner.scale.printed.${carries}`),
    value: printed,
    onChange: setTyped,
    submitted,
    error: submitted && !label ? t("scanner.scale.notInCode") : undefined,
  };
  return (
    <Sheet
      visible
      title={t("scanner.scale.title")}
      onClose={onClose}
      footer={<Button label={t("common.save")} busy={busy} onPress={save} />}
    >
      <Text color="secondary">{t("scanner.scale.intro", { code: format.code(code) })}</Text>
      <Segmented
        label={t("scanner.scale.carries")}
        value={carries}
        options={(["weight", "price"] as const).map((value) => ({
          value,
          label: t(`scanner.scale.${value}`),
        }))}
        onChange={(value) => {
          setCarries(value);
          setTyped(undefined);
        }}
      />
      {carries === "weight" ? (
        <QuantityInput {...figure} hint={t("scanner.scale.weightHint")} />
      ) : (
        <MoneyInput {...figure} currency={shop.baseCurrency} />
      )}
      {label && (
        <Field label={t("scanner.scale.code")} hint={t("scanner.scale.codeHint")}>
          <Chips
            label={t("scanner.scale.code")}
            value={Number(label.code)}
            options={[...new Set(fitting.map((reading) => Number(reading.code)))].map((value) => ({
              value,
              label: String(value),
            }))}
            onChange={setChosenCode}
          />
        </Field>
      )}
    </Sheet>
  );
}
