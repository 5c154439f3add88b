import { useRef, type ReactElement } from "react";
import { Platform } from "react-native";
import { Rows } from "./Card";
import type { IconName } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  hint?: string;
  destructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** False entries are left out, so `isDraft && { … }` works. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu. It closes before the action runs, so the action may navigate, share or open another sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  const waiting = useRef<SheetAction | null>(null);

  function runWaiting(): void {
    const action = waiting.current;
    waiting.current = null;
    action?.onPress();
  }

  function choose(action: SheetAction): void {
    waiting.current = action;
    sheet.onClose();
    // iOS presents nothing until the sheet has gone.
    if (Platform.OS !== "ios") runWaiting();
  }

  return (
    <Sheet {...sheet} onDismiss={runWaiting}>
      <Rows>
        {actions.map(
          (action) =>
            action && (
              <Row
                key={action.label}
                title={action.label}
                meta={action.hint}
                icon={action.icon}
                tone={action.destructive ? "danger" : "accent"}
                chevron={false}
                onPress={() => choose(action)}
              />
            ),
        )}
      </Rows>
    </Sheet>
  );
}
