import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, SwipeRow } from "@/shared/components";
import { wholeList } from "@/shared/data";
import { LineRow } from "./LineRow";
import type { ChangeLines } from "./model";
import type { PricedLine, PricedLines } from "./preview";
import { useLineActions, type LineActions } from "./useLineActions";

interface LineRowsProps {
  priced: PricedLines;
  actions: LineActions;
  /** Puts the latest line where it is seen, as a till does. */
  newestFirst?: boolean;
  /** Shown under each line, such as the stock before and after. */
  beneath?: (row: PricedLine) => ReactNode;
  /** These scroll with the lines. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

/** The body of a `<Screen scroll={false}>`: any number of lines, each with a stepper and a sheet that edits it. */
export function LineList({
  onChange,
  ...list
}: Omit<LineRowsProps, "actions"> & { onChange: ChangeLines }): ReactElement {
  const { actions, sheet } = useLineActions(list.priced, onChange);
  return (
    <>
      <LineRows {...list} actions={actions} />
      {sheet}
    </>
  );
}

/** The list alone, for a screen that opens a line's sheet itself through `useLineActions`. */
export function LineRows({ priced, actions, newestFirst, beneath, ...ends }: LineRowsProps): ReactElement {
  const { t } = useTranslation();
  const { rows, pricing } = priced;
  return (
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
            onPress: () => actions.remove(row.line),
          }}
        >
          <LineRow {...{ row, pricing, actions, beneath }} />
        </SwipeRow>
      )}
    />
  );
}
