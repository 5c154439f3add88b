import { reloadAppAsync } from "expo";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { troubleOf } from "@/ledger/backup/trouble";
import { Button, EmptyState, Row, Rows, Screen, Text } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { RestoreScreen } from "./RestoreScreen";
import { StartEmptyRow, SwitchBackRow } from "./SwitchRows";

const EXPLANATIONS = {
  newer: "shell.openNewer",
  elsewhere: "shell.openElsewhere",
  diskFull: "safety.diskFull",
  damaged: "safety.damaged",
  unknown: "shell.recordsSafe",
} as const;

/** Stands in for the whole app. Nothing on the device changes unless the owner chooses it here. */
export function OpeningFailed({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { shelf } = useShelf();
  const [restoring, setRestoring] = useState(false);
  const trouble = troubleOf(error);
  const booksAreSound = trouble === "elsewhere" || trouble === "diskFull";

  if (restoring) return <RestoreScreen onBack={() => setRestoring(false)} />;
  return (
    <Screen
      title={t("shell.openFailed")}
      back={false}
      footer={<Button label={t("common.retry")} onPress={() => void reloadAppAsync()} />}
    >
      <EmptyState icon="database-alert-outline" tone="warning" title={t(EXPLANATIONS[trouble])} />
      {!booksAreSound && (
        <Rows>
          <Row
            icon="backup-restore"
            title={t("backup.restore.title")}
            meta={t("backup.restore.rowHint")}
            onPress={() => setRestoring(true)}
          />
          {shelf.replaced && <SwitchBackRow />}
          {trouble !== "newer" && <StartEmptyRow />}
        </Rows>
      )}
      {trouble === "unknown" && (
        <Text selectable variant="meta" align="center">
          {String(error)}
        </Text>
      )}
    </Screen>
  );
}
