import { useState, type CSSProperties, type ReactElement } from "react";
import { isIsoDate } from "@/ledger/dates/calendar";
import { radius, useTheme } from "../theme";
import type { DateButtonProps } from "./dateButtonProps";
import { PickerButton } from "./PickerButton";

const COVER: CSSProperties = { position: "absolute", inset: 0, borderRadius: radius.field };
const UNSEEN: CSSProperties = {
  width: "100%",
  height: "100%",
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: "pointer",
};

/** The browser's date input lies unseen over the field, so the date reads as it does on a phone. */
export function DateButton({ value, onChange, min, max, ...button }: DateButtonProps): ReactElement {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const input = (
    <div style={{ ...COVER, outline: focused ? `2px solid ${colors.accent}` : undefined }}>
      <input
        type="date"
        aria-label={button.label}
        value={value ?? ""}
        min={min ?? undefined}
        max={max ?? undefined}
        style={UNSEEN}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => isIsoDate(target.value) && onChange(target.value)}
      />
    </div>
  );
  return <PickerButton {...button} overlay={input} />;
}
