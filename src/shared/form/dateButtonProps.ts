import type { IsoDate } from "@/ledger/dates/calendar";
import type { Controlled } from "./labelled";
import type { PickerButtonProps } from "./PickerButton";

export interface DateButtonProps
  extends Controlled<IsoDate | null, IsoDate>, Omit<PickerButtonProps, "onPress" | "overlay"> {
  min?: IsoDate | null;
  max?: IsoDate | null;
}
