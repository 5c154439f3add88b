import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { PERCENT_DIGITS, QUANTITY_DIGITS } from "@/ledger/money/units";
import { Field } from "../components/Field";
import { IconButton } from "../components/IconButton";
import { Input, type InputProps } from "../components/Input";
import { Text } from "../components/Text";
import type { NumberShape } from "../format/fieldText";
import { useFormat } from "../format/useFormat";
import type { Controlled } from "./labelled";
import { useTypedNumber } from "./useTypedNumber";

export interface NumberInputProps
  extends
    Controlled<number | null>,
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

function NumberInput(props: NumberInputProps & NumberShape): ReactElement {
  const { value, onChange, digits, padded, label, hint, style, unit, signed, hideLabel, trailing, ...rest } =
    props;
  const { error: givenError, onUnreadable, submitted, ...input } = rest;
  const { t } = useTranslation();
  const { text, problem, finished, type, finish } = useTypedNumber(value, onChange, { digits, padded });
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  useEffect(() => onUnreadable?.(problem !== undefined), [onUnreadable, problem]);

  const error = ((finished || submitted) && problem) || givenError;
  const flipSign = (): void => type(text.startsWith("-") ? text.slice(1) : `-${text}`);
  return (
    <Field label={hideLabel ? "" : label} hint={hint} error={error} style={style}>
      <Input
        aria-label={label}
        inputMode={digits ? "decimal" : "numeric"}
        autoComplete="off"
        selectTextOnFocus={text !== "-"}
        {...input}
        value={text}
        onChangeText={type}
        onBlur={finish}
        invalid={!!error}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
        style={{ fontSize: fittingSize(text, width / fontScale) }}
        trailing={
          <>
            {!!unit && <Text color="muted">{unit}</Text>}
            {signed && (
              <IconButton icon="plus-minus-variant" label={t("form.changeSign")} onPress={flipSign} />
            )}
            {trailing}
          </>
        }
      />
    </Field>
  );
}

export function MoneyInput({ currency, ...props }: NumberInputProps & { currency: Currency }): ReactElement {
  return (
    <NumberInput unit={useFormat().symbol(currency)} {...props} digits={currencyDigits(currency)} padded />
  );
}

export function QuantityInput(props: NumberInputProps): ReactElement {
  return <NumberInput {...props} digits={QUANTITY_DIGITS} padded={false} />;
}

export function PercentInput(props: NumberInputProps): ReactElement {
  return <NumberInput unit="%" {...props} digits={PERCENT_DIGITS} padded={false} />;
}

export function IntegerInput(props: NumberInputProps): ReactElement {
  return <NumberInput {...props} digits={0} padded={false} />;
}
