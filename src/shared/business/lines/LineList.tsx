import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ONE_UNIT } from "@/ledger/money/units";
import { haptics } from "@/services/haptics";
import { PagedList, SwipeRow, useOwnToast } from "@/shared/components";
import { wholeList } from "@/shared/data";
import { LineRow } from "./LineRow";
import { LineSheet } from "./LineSheet";
import { withChange, withLineAt, withoutLine, type ChangeLines } from "./model";
import type { PricedLine, PricedLines } from "./preview";

interface LineListProps {
  priced: PricedLines;
  onChange: ChangeLines;
  /** Puts the latest line where it is seen, as a till does. */
  newestFirst?: boolean;
  /** These scroll with the lines. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

/** The body of a `<Screen scroll={false}>`: any number of lines, each with a stepper and a sheet that edits it. */
export function LineList({ priced, onChange, newestFirst, ...ends }: LineListProps): ReactElement {
  const { t } = useTranslation();
  const toast = useOwnToast();
  const { rows, pricing } = priced;
  const [editing, setEditing] = useState<{ row: PricedLine; focus?: "qty" } | null>(null);

  function step(key: number, units: 1 | -1): void {
    haptics.tick();
    onChange((lines) =>
      withChange(lines, key, ({ qty }) => ({
        qty: units < 0 && qty <= ONE_UNIT ? qty : qty + units * ONE_UNIT,
      })),
    );
  }

  function remove({ line }: PricedLine): void {
    const at = rows.findIndex((row) => row.line.key === line.key);
    setEditing(null);
    onChange((lines) => withoutLine(lines, line.key));
    toast(t("lines.removed", { name: line.description }), {
      action: { label: t("common.undo"), onPress: () => onChange((lines) => withLineAt(lines, line, at)) },
    });
  }

  return (
    <>
      <PagedList
        {...ends}
        query={wholeList(newestFirst ? [...rows].reverse() : rows)}
        keyOf={({ line }) => line.key}
        renderRow={(row) => (
          // The key keeps a recycled row from showing up swiped.
          <SwipeRow
            key={row.line.key}
            action={{
              label: t("common.remove"),
              icon: "trash-can-outline",
              destructive: true,
              onPress: () => remove(row),
            }}
          >
            <LineRow
              row={row}
              pricing={pricing}
              onEdit={(focus) => setEditing({ row, focus })}
              onStep={(units) => step(row.line.key, units)}
              onRemove={() => remove(row)}
            />
          </SwipeRow>
        )}
      />
      {editing && (
        <LineSheet
          {...editing}
          pricing={pricing}
          onChange={onChange}
          onRemove={() => remove(editing.row)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
