import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { troubleOf } from "@/ledger/backup/trouble";
import { businessDetails } from "@/ledger/business/queries";
import type { HandOver } from "@/services/files";
import { folders } from "@/services/folders";
import { backupRequest } from "@/shared/business/safety/backupRequest";
import { Banner, Button, Inline, Row, Rows, Screen, Text } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { useDeviceSettings, useShelf } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { Findings } from "./Findings";
import { FolderRows } from "./FolderRows";
import { KeyRows } from "./KeyRows";
import type { MadeBackup } from "./makeBackup";
import { SwitchBackRow } from "./SwitchRows";
import { useBackUp } from "./useBackUp";
import { WorkProgress } from "./WorkProgress";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { shelf } = useShelf();
  const { percent, result, error, cancel, fate, share, shareAgain, saveToFolder, answer } = useBackUp();

  const focused = useIsFocused();
  const startIfAsked = useEffectEvent(() => backupRequest.take() && share());
  useEffect(() => void (focused && startIfAsked()), [focused]);

  function footer(): ReactElement {
    if (percent !== null)
      return <WorkProgress label={t("backup.working")} percent={percent} onCancel={cancel} />;
    if (!result || fate === "sent")
      return <Button icon="export-variant" label={t("backup.start")} onPress={share} />;
    if (fate === "dismissed")
      return <Button icon="export-variant" label={t("backup.unsent.send")} onPress={shareAgain} />;
    return (
      <>
        <Outcome made={result} fate={fate} />
        <Inline>
          <Button variant="secondary" label={t("backup.ask.no")} onPress={() => answer(false)} />
          <Button label={t("backup.ask.yes")} onPress={() => answer(true)} />
        </Inline>
      </>
    );
  }

  return (
    <Screen title={t("shell.more.backup")} footer={footer()}>
      {error !== undefined && <Failure error={error} />}
      {result && fate !== "unknown" && <Outcome made={result} fate={fate} />}
      {result?.written.salvaged && (
        <Banner
          kind="error"
          message={t("backup.salvaged")}
          action={{ label: t("safety.repair.title"), onPress: () => router.navigate("/restore-damaged") }}
        />
      )}
      {result && <Findings {...result.written} linked={!result.written.salvaged} />}
      <LastBackup />
      <Text color="secondary">{t("backup.why")}</Text>
      {percent === null && (
        <>
          {folders && <FolderRows folders={folders} onSaveOnce={saveToFolder} />}
          <KeyRows />
          <Rows>
            <Row
              icon="backup-restore"
              title={t("backup.restore.title")}
              meta={t("backup.restore.rowHint")}
              onPress={() => router.navigate("/restore")}
            />
            {shelf.replaced && <SwitchBackRow />}
          </Rows>
        </>
      )}
    </Screen>
  );
}

const OUTCOMES = {
  sent: { kind: "success", words: "sent" },
  dismissed: { kind: "warning", words: "unsent" },
  unknown: { kind: "info", words: "ask" },
} as const;

function Outcome({ made: { name }, fate }: { made: MadeBackup; fate: HandOver }): ReactElement {
  const { t } = useTranslation();
  const { kind, words } = OUTCOMES[fate];
  return (
    <Banner kind={kind} title={t(`backup.${words}.title`)} message={t(`backup.${words}.hint`, { name })} />
  );
}

function LastBackup(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasFolder = useDeviceSettings().filed.some(({ checked }) => checked);
  // Keeping a cart or a count is work too, and reloads no screen.
  const shop = useShop();
  const { lastBackupOn, unsavedSince } = useLedgerQuery(businessDetails).data ?? shop;
  const holdsAll = lastBackupOn !== null && unsavedSince === null;
  return (
    <Rows>
      <Row
        icon={holdsAll ? "shield-check-outline" : "shield-alert-outline"}
        tone={holdsAll ? "success" : "warning"}
        title={
          lastBackupOn
            ? t("shell.more.lastBackup", { date: format.date(lastBackupOn) })
            : t(hasFolder ? "backup.noCopy" : "shell.more.noBackup")
        }
        meta={
          holdsAll
            ? t("backup.upToDate")
            : unsavedSince &&
              t(hasFolder ? "backup.notOffPhone" : "backup.unsaved", { date: format.date(unsavedSince) })
        }
      />
    </Rows>
  );
}

function Failure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const trouble = troubleOf(error);
  if (trouble === "damaged") return <Banner kind="error" message={t("safety.repair.hopeless")} />;
  return <Banner kind="error" message={t(trouble === "diskFull" ? "backup.diskFull" : "backup.failed")} />;
}
