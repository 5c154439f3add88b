import type { ReactElement } from "react";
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
  function choose(action: SheetAction): void {
    sheet.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheet}>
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
