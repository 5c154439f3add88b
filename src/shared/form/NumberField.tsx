import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { Currency } from "@/ledger/money/currency";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import {
  IntegerInput,
  MoneyInput,
  PercentInput,
  PriceInput,
  QuantityInput,
  type NumberInputProps,
} from "./NumberInput";
import { useField, type Binding } from "./useField";

type NumberFieldProps<Values extends FieldValues, Value = number> = Binding<Values, Value | null> &
  Omit<NumberInputProps, "value" | "onChange" | "error" | "ref" | "onUnreadable" | "submitted"> & {
    /** Called after the owner has changed it, for the fields that follow from it. */
    onTyped?: () => void;
  };

function useNumberField<Values extends FieldValues, Value = number>({
  form,
  name,
  onTyped,
  ...input
}: NumberFieldProps<Values, Value>): NumberInputProps<Value> {
  const { value, onChange, error, focusRef, submitCount } = useField<Values, Value | null>({ form, name });
  return {
    ...input,
    value,
    onChange(typed) {
      onChange(typed);
      onTyped?.();
    },
    error,
    ref: focusRef,
    submitted: submitCount > 0,
    onUnreadable: (unreadable) => form.setUnreadable(name, unreadable),
  };
}

export function MoneyField<Values extends FieldValues>(
  props: NumberFieldProps<Values> & { currency: Currency },
): ReactElement {
  return <MoneyInput {...useNumberField<Values>(props)} currency={props.currency} />;
}

export function PriceField<Values extends FieldValues>(
  props: NumberFieldProps<Values, UnitPrice> & { currency: Currency },
): ReactElement {
  return <PriceInput {...useNumberField<Values, UnitPrice>(props)} currency={props.currency} />;
}

export function QuantityField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement {
  return <QuantityInput {...useNumberField<Values>(props)} />;
}

export function PercentField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement {
  return <PercentInput {...useNumberField<Values>(props)} />;
}

export function IntegerField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement {
  return <IntegerInput {...useNumberField<Values>(props)} />;
}
