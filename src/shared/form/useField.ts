import { useEffect } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import type { AppForm } from "./useAppForm";

/** Ties a field to the entry of a form that holds a `Value`. */
export interface Binding<Values extends FieldValues, Value> {
  form: { control: Control<Values, unknown, never> | Control<Values, unknown, unknown> } & Pick<
    AppForm<Values>,
    "shownFields" | "setUnreadable"
  >;
  name: FieldPathByValue<Values, Value>;
}

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Given to a text input, so that a failed save moves to it. */
  focusRef: (input: unknown) => void;
  submitCount: number;
}

/** Makes a form field of any control, such as a contact picker. */
export function useField<Values extends FieldValues, Value>({
  form,
  name,
}: Binding<Values, Value>): BoundField<Value> {
  const { control, shownFields } = form;
  const { field, fieldState, formState } = useController({ control: control as Control<Values>, name });

  useEffect(() => {
    shownFields.set(name, { unreadable: false });
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
    submitCount: formState.submitCount,
  };
}
