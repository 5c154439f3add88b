import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { PickerButton, type PickerButtonProps } from "@/shared/form/PickerButton";

export interface RecordPickerProps<Chosen> extends Omit<
  PickerButtonProps,
  "label" | "text" | "onPress" | "overlay"
> {
  label?: string;
  value: number | null;
  onChange: (chosen: Chosen) => void;
}

interface RecordButtonProps extends Omit<PickerButtonProps, "onPress" | "overlay"> {
  sheet: (props: { visible: boolean; onClose: () => void; title: string }) => ReactNode;
}

/** A field that shows the chosen record, and opens the sheet in which another is chosen. */
export function RecordButton({ sheet, ...button }: RecordButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...button}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {sheet({ visible: open, onClose: () => setOpen(false), title: button.label })}
    </>
  );
}
