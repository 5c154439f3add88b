import { reloadAppAsync } from "expo";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { troubleOf } from "@/ledger/backup/trouble";
import { Button, EmptyState, Row, Rows, Screen, Text } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { RepairScreen } from "./RepairScreen";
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
  const [way, setWay] = useState<"repair" | "restore">();
  const trouble = troubleOf(error);
  const booksAreSound = trouble === "elsewhere" || trouble === "diskFull";

  if (way === "repair") return <RepairScreen onBack={() => setWay(undefined)} />;
  if (way === "restore") return <RestoreScreen onBack={() => setWay(undefined)} />;
  return (
    <Screen
      title={t("shell.openFailed")}
      back={false}
      footer={<Button label={t("common.retry")} onPress={() => void reloadAppAsync()} />}
    >
      <EmptyState icon="database-alert-outline" tone="warning" title={t(EXPLANATIONS[trouble])} />
      {!booksAreSound && (
        <Rows>
          {trouble !== "newer" && (
            <Row
              icon="wrench-outline"
              title={t("safety.repair.title")}
              meta={t("safety.repair.hint")}
              onPress={() => setWay("repair")}
            />
          )}
          <Row
            icon="backup-restore"
            title={t("backup.restore.title")}
            meta={t("backup.restore.rowHint")}
            onPress={() => setWay("restore")}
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
