import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ONE_UNIT } from "@/ledger/money/units";
import { haptics } from "@/services/haptics";
import { useOwnToast } from "@/shared/components";
import { LineSheet } from "./LineSheet";
import { withChange, withLineAt, withoutLine, type ChangeLines, type Line } from "./model";
import type { PricedLine, PricedLines } from "./preview";

/** What a `LineRow` can ask for. It stays the same object as the lines change, so other rows are not redrawn. */
export interface LineActions {
  edit: (row: PricedLine, focus?: "qty") => void;
  step: (key: number, units: 1 | -1) => void;
  remove: (line: Line) => void;
  change: (key: number, changes: Partial<Line>) => void;
}

/** The actions of a list of `LineRow`s, and the sheet that they open. `onUndo` follows a removed line's return. */
export function useLineActions(
  priced: PricedLines,
  onChange: ChangeLines,
  onUndo?: () => void,
): { actions: LineActions; sheet: ReactNode } {
  const { t } = useTranslation();
  const toast = useOwnToast();
  const [editing, setEditing] = useState<{ row: PricedLine; focus?: "qty" } | null>(null);

  const actions: LineActions = {
    edit: (row, focus) => setEditing({ row, focus }),
    change: (key, changes) => onChange((lines) => withChange(lines, key, () => changes)),
    step(key, units) {
      haptics.tick();
      onChange((lines) =>
        withChange(lines, key, ({ qty }) => ({
          qty: units < 0 && qty <= ONE_UNIT ? qty : qty + units * ONE_UNIT,
        })),
      );
    },
    remove(line) {
      const place = { at: 0 };
      setEditing(null);
      onChange((lines) => {
        place.at = lines.findIndex(({ key }) => key === line.key);
        return withoutLine(lines, line.key);
      });
      function undo(): void {
        onChange((lines) => withLineAt(lines, line, place.at));
        onUndo?.();
      }
      toast(t("lines.removed", { name: line.description }), {
        action: { label: t("common.undo"), onPress: undo },
      });
    },
  };

  const sheet = editing && (
    <LineSheet
      {...editing}
      priced={priced}
      onChange={onChange}
      onRemove={() => actions.remove(editing.row.line)}
      onClose={() => setEditing(null)}
    />
  );
  return { actions, sheet };
}
