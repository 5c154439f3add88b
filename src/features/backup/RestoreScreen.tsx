import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KEY_DIGITS, keyDigitsIn } from "@/ledger/backup/backupKey";
import { BadBackup, LARGEST_BACKUP_GB, type BackupProblem } from "@/ledger/backup/format";
import type { StagedBackup } from "@/ledger/backup/shelf";
import { troubleOf } from "@/ledger/backup/trouble";
import { Banner, Button, EmptyState, Rows, Screen, SwitchRow, toast } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { i18n, LANGUAGE_NAMES, useLanguage } from "@/shared/i18n";
import { firstSpoken } from "@/shared/i18n/languages";
import { Comparison } from "./Comparison";
import { Findings } from "./Findings";
import { KeyField } from "./KeyField";
import { useStaging } from "./useStaging";
import { useSwitchBooks } from "./useSwitchBooks";
import { WorkProgress } from "./WorkProgress";

const failureKey = (error: unknown): "backup.diskFull" | "backup.restore.failed" =>
  troubleOf(error) === "diskFull" ? "backup.diskFull" : "backup.restore.failed";

const isAboutKey = (problem: BackupProblem): problem is "needsKey" | "wrongKey" =>
  problem === "needsKey" || problem === "wrongKey";

interface Frame {
  title: string;
  icon: "backup-restore";
  back: (() => void) | undefined;
}

/** It needs no open books, so it also serves before onboarding and when they are damaged. */
export function RestoreScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { percent, result: staged, error, cancel, choose, unlock } = useStaging();
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState<string>();
  const frame: Frame = { title: t("backup.restore.title"), icon: "backup-restore", back: onBack };

  function chooseFile(): void {
    setTried(undefined);
    choose().catch((failure: unknown) => toast(t(failureKey(failure)), { tone: "error" }));
  }

  if (staged) return <Staged frame={frame} staged={staged} onChoose={chooseFile} />;

  if (error instanceof BadBackup && isAboutKey(error.problem)) {
    const key = keyDigitsIn(typed);
    const isWhole = key.length === KEY_DIGITS;
    const fault = isWhole
      ? t("backup.key.wrong")
      : t("backup.key.short", { digits: KEY_DIGITS, typed: key.length });
    const submit = (): void => {
      setTried(typed);
      if (isWhole) unlock(key);
    };
    return (
      <Screen
        {...frame}
        footer={
          <>
            <Button variant="plain" label={t("common.chooseAnotherFile")} onPress={chooseFile} />
            <Button icon="key-outline" label={t("backup.key.open")} onPress={submit} />
          </>
        }
      >
        <Banner title={t("backup.key.needed")} message={t("backup.key.neededHint", { digits: KEY_DIGITS })} />
        <KeyField
          label={t("backup.key.label")}
          typed={typed}
          onChange={setTyped}
          onSubmit={submit}
          error={tried === typed ? fault : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        percent === null ? (
          <Button icon="folder-open-outline" label={t("common.chooseFile")} onPress={chooseFile} />
        ) : (
          <WorkProgress label={t("backup.restore.checking")} percent={percent} onCancel={cancel} />
        )
      }
    >
      {error !== undefined && <Failure error={error} />}
      <EmptyState
        icon="backup-restore"
        title={t("backup.restore.intro")}
        message={t("backup.restore.introHint")}
      />
    </Screen>
  );
}

interface StagedProps {
  frame: Frame;
  staged: StagedBackup;
  onChoose: () => void;
}

function Staged({ frame, staged, onChoose }: StagedProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useShelf();
  const { incoming, current, exportDate } = staged;
  const itsLanguage = firstSpoken([incoming.language]);
  const differs = itsLanguage !== useLanguage();
  const [takesLanguage, setTakesLanguage] = useState(false);
  const { begin, busy } = useSwitchBooks(
    "restoreStaged",
    (error) => toast(t(failureKey(error)), { tone: "error" }),
    () => i18n.t("backup.restore.done"),
  );

  function restore(): void {
    const question = current && {
      title: t("backup.restore.question", { name: current.name }),
      message: t("backup.restore.questionHint", { date: format.date(exportDate ?? today) }),
      confirmLabel: t("backup.restore.replace"),
      destructive: true,
    };
    begin({ question: question ?? undefined, language: takesLanguage ? itsLanguage : undefined });
  }

  return (
    <Screen
      {...frame}
      footer={
        <>
          <Button variant="plain" label={t("common.chooseAnotherFile")} disabled={busy} onPress={onChoose} />
          <Button label={t("backup.restore.confirm")} busy={busy} onPress={restore} />
        </>
      }
    >
      {current && current.businessId !== incoming.businessId && (
        <Banner kind="warning" message={t("backup.restore.otherBusiness")} />
      )}
      <Findings {...staged} />
      <Comparison {...staged} />
      {differs && (
        <Rows>
          <SwitchRow
            icon="translate"
            title={t("backup.restore.useLanguage", { language: LANGUAGE_NAMES[itsLanguage] })}
            meta={t("backup.restore.useLanguageHint")}
            checked={takesLanguage}
            onChange={setTakesLanguage}
          />
        </Rows>
      )}
      {/* Only the lost phone knew which numbers it gave out after the backup. */}
      {!staged.knowsNumbers && <Banner message={t("backup.restore.laterNumbers")} />}
    </Screen>
  );
}

function Failure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (!(error instanceof BadBackup) || isAboutKey(error.problem))
    return <Banner kind="error" message={t(failureKey(error))} />;
  return (
    <Banner
      kind="error"
      title={t("backup.restore.refused")}
      message={t(`backup.problems.${error.problem}`, { table: error.table, limit: LARGEST_BACKUP_GB })}
    />
  );
}
