import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { IsoDate } from "@/ledger/dates/calendar";
import { useFormat } from "../format/useFormat";
import { DateButton } from "./DateButton";
import type { DateButtonProps } from "./dateButtonProps";
import { useChoice, type ChoiceProps } from "./Select";
import type { Binding } from "./useField";

type DateInputProps = Omit<DateButtonProps, "text" | "icon">;

export function DateInput(props: DateInputProps): ReactElement {
  const format = useFormat();
  return (
    <DateButton {...props} icon="calendar-blank-outline" text={props.value && format.date(props.value)} />
  );
}

export function DateField<Values extends FieldValues>(
  props: Binding<Values, IsoDate | null> &
    ChoiceProps<IsoDate> &
    Omit<DateInputProps, "value" | "onChange" | "error" | "onClear">,
): ReactElement {
  return <DateInput {...props} {...useChoice<Values, IsoDate>(props)} />;
}
