import type { FieldValues, Path, PathValue } from "react-hook-form";
import { useField, type AppForm, type Binding } from "@/shared/form";

export interface PickerFieldProps<Values extends FieldValues, Chosen> extends Binding<Values, number | null> {
  form: Binding<Values, number | null>["form"] & Pick<AppForm<Values>, "setValue">;
  /** Adds a clear button, which sets null. */
  optional?: boolean;
  /** Called after the owner's choice, for what follows from it. */
  onChosen?: (chosen: Chosen) => void;
}

interface ChosenField<Chosen> {
  value: number | null;
  error: string | undefined;
  onChange: (chosen: Chosen) => void;
  onClear: (() => void) | undefined;
  onPreselect: (id: number | null) => void;
}

/** Turns a form's id into the props of a picker of records. */
export function useChosenField<Values extends FieldValues, Chosen extends { id: number }>(
  props: PickerFieldProps<Values, Chosen>,
): ChosenField<Chosen> {
  const { form, name, optional, onChosen } = props;
  const { value, onChange, error } = useField<Values, number | null>(props);
  return {
    value,
    error,
    onChange: (chosen) => {
      onChange(chosen.id);
      onChosen?.(chosen);
    },
    onClear: optional ? () => onChange(null) : undefined,
    // A default is not the owner's work, so it leaves the form clean.
    onPreselect: (id) =>
      form.setValue(name, id as PathValue<Values, Path<Values>>, { shouldValidate: error !== undefined }),
  };
}
