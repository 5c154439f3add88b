import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Keyboard } from "react-native";
import { PickerSheet, type PickerOption } from "../components/PickerSheet";
import type { Controlled } from "./labelled";
import { PickerButton, type PickerButtonProps } from "./PickerButton";
import { useField, type Binding } from "./useField";

export interface SelectProps<Value> extends Omit<
  PickerButtonProps,
  "text" | "error" | "onPress" | "overlay"
> {
  /** A function is called only once the picker opens, and then `text` must say what is chosen. */
  options: readonly PickerOption<Value>[] | (() => readonly PickerOption<Value>[]);
  text?: string;
  /** Beneath the options, such as an "Add" button. */
  footer?: ReactNode;
}

export function Select<Value>(props: SelectProps<Value> & Controlled<Value | null, Value>): ReactElement {
  const { options, text, footer, value, onChange, ...button } = props;
  const [open, setOpen] = useState(false);
  const listed = typeof options !== "function" ? options : open ? options() : [];
  return (
    <>
      <PickerButton
        {...button}
        text={text ?? listed.find((option) => option.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <PickerSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={button.label}
        options={listed}
        value={value}
        onSelect={onChange}
        footer={footer}
      />
    </>
  );
}

export interface ChoiceProps<Value> {
  /** Adds a clear button, which sets null. */
  optional?: boolean;
  /** Called after the owner's choice, for what follows from it. */
  onChosen?: (value: Value) => void;
}

/** Turns a form's entry into the props of a picker. */
export function useChoice<Values extends FieldValues, Value>(
  props: Binding<Values, Value | null> & ChoiceProps<Value>,
): Pick<Controlled<Value | null, Value>, "value" | "onChange" | "error"> &
  Pick<PickerButtonProps, "onClear"> {
  const { value, onChange, error } = useField<Values, Value | null>(props);
  return {
    value,
    error,
    onChange: (chosen) => {
      onChange(chosen);
      props.onChosen?.(chosen);
    },
    onClear: props.optional ? () => onChange(null) : undefined,
  };
}
