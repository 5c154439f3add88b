import type { FieldProps } from "../components/Field";

export type Labelled = Pick<FieldProps, "label" | "hint" | "style">;

/** The props of a control that is used without a form. */
export interface Controlled<Value, Changed = Value> extends Labelled {
  value: Value;
  onChange: (value: Changed) => void;
  error?: string;
}
