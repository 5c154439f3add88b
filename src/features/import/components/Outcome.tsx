import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportTarget, LeftOutRow } from "@/ledger/import/model";
import type { Imported } from "@/ledger/import/operations";
import { Banner, Button, Inline, PagedList, Screen } from "@/shared/components";
import { wholeList } from "@/shared/data";
import { useUndoImport } from "../hooks/useUndoImport";
import { PreviewRowView } from "./PreviewRowView";

interface OutcomeProps {
  target: ImportTarget;
  imported: Imported;
  /** How many new rows the free plan had no place for. */
  withoutRoom: number;
  leftOut: readonly LeftOutRow[];
  onAnother: () => void;
}

/** What was imported, above the rows that are still to be corrected. */
export function Outcome({ target, imported, withoutRoom, leftOut, onAnother }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { undo } = useUndoImport();
  const { id, added, updated } = imported;
  const done = [
    (added > 0 || updated === 0) && t("import.done", { count: added }),
    updated > 0 && t("import.doneUpdating", { count: updated }),
  ];
  return (
    <Screen title={t("shell.more.import")} icon="table-arrow-down" scroll={false}>
      <PagedList
        query={wholeList(leftOut)}
        keyOf={({ row }) => row}
        header={
          <>
            <Banner
              kind="success"
              message={done.filter(Boolean).join("\n")}
              action={
                id === null ? undefined : { label: t("common.undo"), onPress: () => undo(id, onAnother) }
              }
            />
            {withoutRoom > 0 && (
              <Banner kind="warning" message={t("import.noRoom", { count: withoutRoom })} />
            )}
            {leftOut.length > 0 && <Banner kind="warning" message={t("import.correctAndRepeat")} />}
            <Inline>
              <Button variant="secondary" label={t("common.chooseAnotherFile")} onPress={onAnother} />
              <Button
                label={t("common.done")}
                onPress={() =>
                  router.dismissTo(target === "products" ? "/products" : `/contacts?side=${target}`)
                }
              />
            </Inline>
          </>
        }
        renderRow={(row) => <PreviewRowView row={row} />}
        empty={null}
      />
    </Screen>
  );
}
