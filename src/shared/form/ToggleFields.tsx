import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Field, Rows, Segmented, SwitchRow } from "../components";
import type { ChoiceProps as SegmentedProps } from "../components/Segmented";
import type { Labelled } from "./labelled";
import { useChoice, type ChoiceProps } from "./Select";
import { useField, type Binding } from "./useField";

export function SwitchField<Values extends FieldValues>(
  props: Binding<Values, boolean> & Labelled & { disabled?: boolean },
): ReactElement {
  const { value, onChange, error } = useField<Values, boolean>(props);
  return (
    <Field label="" error={error} style={props.style}>
      <Rows>
        <SwitchRow
          title={props.label}
          meta={props.hint}
          checked={value}
          onChange={onChange}
          disabled={props.disabled}
        />
      </Rows>
    </Field>
  );
}

export function SegmentedField<Values extends FieldValues, const Value>(
  props: Binding<Values, NoInfer<Value> | null> &
    Labelled &
    Pick<SegmentedProps<Value>, "options"> &
    Pick<ChoiceProps<Value>, "onChosen">,
): ReactElement {
  const { label, hint, style, options } = props;
  const { value, onChange, error } = useChoice<Values, Value>(props);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Segmented label={label} options={options} value={value as Value} onChange={onChange} />
    </Field>
  );
}
