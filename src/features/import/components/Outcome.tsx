import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportKind, PreviewRow } from "@/ledger/import/model";
import { Banner, Button, Inline, PagedList, Screen } from "@/shared/components";
import { wholeList } from "@/shared/data";
import type { Item } from "../hooks/usePreview";
import { PreviewRowView } from "./PreviewRowView";

interface OutcomeProps {
  kind: ImportKind;
  added: number;
  unreadable: readonly PreviewRow<Item>[];
  onAnother: () => void;
}

/** What was imported, above the rows that are still to be corrected. No footer takes a double tap on Import. */
export function Outcome({ kind, added, unreadable, onAnother }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.more.import")} icon="table-arrow-down" scroll={false}>
      <PagedList
        query={wholeList(unreadable)}
        keyOf={({ row }) => row}
        header={
          <>
            <Banner kind="success" message={t("import.done", { count: added })} />
            {unreadable.length > 0 && <Banner kind="warning" message={t("import.leftOut")} />}
            <Inline>
              <Button variant="secondary" label={t("import.chooseAnother")} onPress={onAnother} />
              <Button label={t("common.done")} onPress={() => router.dismissTo(`/${kind}`)} />
            </Inline>
          </>
        }
        renderRow={(row) => <PreviewRowView row={row} />}
        empty={null}
      />
    </Screen>
  );
}
