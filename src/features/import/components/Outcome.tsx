import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportTarget, PreviewRow } from "@/ledger/import/model";
import { Banner, Button, Inline, PagedList, Screen } from "@/shared/components";
import { wholeList } from "@/shared/data";
import { PreviewRowView } from "./PreviewRowView";

interface OutcomeProps {
  target: ImportTarget;
  added: number;
  /** How many new rows the free plan had no place for. */
  withoutRoom: number;
  leftOut: readonly PreviewRow[];
  onAnother: () => void;
}

/** What was imported, above the rows that are still to be corrected. No footer takes a double tap on Import. */
export function Outcome({ target, added, withoutRoom, leftOut, onAnother }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.more.import")} icon="table-arrow-down" scroll={false}>
      <PagedList
        query={wholeList(leftOut)}
        keyOf={({ row }) => row}
        header={
          <>
            <Banner kind="success" message={t("import.done", { count: added })} />
            {withoutRoom > 0 && (
              <Banner kind="warning" message={t("import.noRoom", { count: withoutRoom })} />
            )}
            {leftOut.length > 0 && <Banner kind="warning" message={t("import.correctAndRepeat")} />}
            <Inline>
              <Button variant="secondary" label={t("import.chooseAnother")} onPress={onAnother} />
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
