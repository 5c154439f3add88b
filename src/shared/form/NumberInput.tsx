import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Currency } from "@/ledger/money/currency";
import type { ExchangeRate } from "@/ledger/money/exchangeRate";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import { Button } from "../components/Button";
import { Field } from "../components/Field";
import { IconButton } from "../components/IconButton";
import { Input, type InputProps } from "../components/Input";
import { Text } from "../components/Text";
import { useFormat } from "../format/useFormat";
import { space } from "../theme";
import type { Controlled } from "./labelled";
import { INTEGER, moneyKind, PERCENT, priceKind, QUANTITY, RATE, type NumberKind } from "./numberKinds";
import { useTypedNumber } from "./useTypedNumber";

export interface NumberInputProps<Value = number>
  extends
    Controlled<Value | null>,
    Pick<
      InputProps,
      "ref" | "placeholder" | "autoFocus" | "editable" | "onSubmitEditing" | "trailing" | "testID"
    > {
  /** Shown after the number: "kg", "days". */
  unit?: string | null;
  /** Adds a button for the minus, which a phone's keypad lacks. */
  signed?: boolean;
  /** For a row or stepper: the label is read by screen readers only. */
  hideLabel?: boolean;
  /** Unreadable text reaches `onChange` as null, like empty text. This tells the two apart. */
  onUnreadable?: (unreadable: boolean) => void;
  /** Shows why the text is unreadable without waiting for the owner to leave the field. */
  submitted?: boolean;
}

const TYPE_SIZE = { usual: 16, smallest: 10 };
/** A digit's width in the system font, as a share of the type size. */
const DIGIT_WIDTH = 0.6;

/** The type size at which every digit shows in a narrow field. */
function fittingSize(text: string, width: number): number {
  const fitting = Math.floor(width / (text.length * DIGIT_WIDTH));
  return Math.max(TYPE_SIZE.smallest, Math.min(TYPE_SIZE.usual, fitting));
}

function NumberInput<Value>(props: NumberInputProps<Value> & { kind: NumberKind<Value> }): ReactElement {
  const { value, onChange, kind, label, hint, style, unit, signed, hideLabel, trailing, ...rest } = props;
  const { error: givenError, onUnreadable, submitted, ...input } = rest;
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useTypedNumber(value, onChange, kind);
  const { text, problem, choices, result } = typed;
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  useEffect(() => onUnreadable?.(problem !== undefined), [onUnreadable, problem]);

  const error = ((typed.finished || submitted || choices) && problem) || givenError;
  return (
    <Field
      label={hideLabel ? "" : label}
      hint={result ? format.code(`= ${result}`) : hint}
      error={error}
      style={style}
      below={
        choices && (
          <View style={styles.choices}>
            {choices.map(({ label: number, choose }) => (
              <Button
                key={number}
                compact
                variant="secondary"
                label={format.code(number)}
                onPress={choose}
                style={styles.choice}
              />
            ))}
          </View>
        )
      }
    >
      <Input
        aria-label={label}
        inputMode={kind.digits ? "decimal" : "numeric"}
        autoComplete="off"
        selectTextOnFocus={text !== "-"}
        {...input}
        value={text}
        onChangeText={typed.type}
        onBlur={typed.finish}
        invalid={!!error}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
        style={{ fontSize: fittingSize(text, width / fontScale) }}
        trailing={
          <>
            {!!unit && <Text color="muted">{unit}</Text>}
            {signed && (
              <IconButton icon="plus-minus-variant" label={t("form.changeSign")} onPress={typed.flipSign} />
            )}
            {trailing}
          </>
        }
      />
    </Field>
  );
}

export function MoneyInput({ currency, ...props }: NumberInputProps & { currency: Currency }): ReactElement {
  return <NumberInput unit={useFormat().symbol(currency)} {...props} kind={moneyKind(currency)} />;
}

export function PriceInput({
  currency,
  ...props
}: NumberInputProps<UnitPrice> & { currency: Currency }): ReactElement {
  return <NumberInput unit={useFormat().symbol(currency)} {...props} kind={priceKind(currency)} />;
}

/** `currency` is the base currency. */
export function ExchangeRateInput({
  currency,
  ...props
}: NumberInputProps<ExchangeRate> & { currency: Currency }): ReactElement {
  return <NumberInput unit={useFormat().symbol(currency)} {...props} kind={RATE} />;
}

export function QuantityInput(props: NumberInputProps): ReactElement {
  return <NumberInput {...props} kind={QUANTITY} />;
}

export function PercentInput(props: NumberInputProps): ReactElement {
  return <NumberInput unit="%" {...props} kind={PERCENT} />;
}

export function IntegerInput(props: NumberInputProps): ReactElement {
  return <NumberInput {...props} kind={INTEGER} />;
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: { flexGrow: 1 },
});
