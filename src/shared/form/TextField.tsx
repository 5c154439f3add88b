import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Field } from "../components/Field";
import { Input, type InputProps } from "../components/Input";
import type { Labelled } from "./labelled";
import { useField, type Binding } from "./useField";

type TextFieldProps = Labelled & Omit<InputProps, "value" | "onChangeText" | "style">;

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  style,
  ...input
}: Binding<Values, string> & TextFieldProps): ReactElement {
  const { value, onChange, error, focusRef } = useField<Values, string>({ form, name });
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input
        aria-label={label}
        {...input}
        ref={focusRef}
        value={value}
        onChangeText={onChange}
        invalid={!!error}
      />
    </Field>
  );
}
