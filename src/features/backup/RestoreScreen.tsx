import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BadBackup, LARGEST_BACKUP_GB } from "@/ledger/backup/format";
import type { StagedBackup } from "@/ledger/backup/shelf";
import { troubleOf } from "@/ledger/backup/trouble";
import { digest } from "@/services/digest";
import { files } from "@/services/files";
import { Banner, Button, EmptyState, Screen, toast } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { i18n } from "@/shared/i18n";
import { Comparison } from "./Comparison";
import { useLongWork } from "./useLongWork";
import { useSwitchBooks } from "./useSwitchBooks";
import { WorkProgress } from "./WorkProgress";

const failureKey = (error: unknown): "backup.diskFull" | "backup.restore.failed" =>
  troubleOf(error) === "diskFull" ? "backup.diskFull" : "backup.restore.failed";

/** It needs no open books, so it also serves before onboarding and when they are damaged. */
export function RestoreScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { shelf } = useShelf();
  const { percent, result: staged, error, start, cancel } = useLongWork<StagedBackup>();

  useEffect(() => () => void shelf.discardStaged().catch(() => undefined), [shelf]);

  function choose(): void {
    files.pick().then(
      (file) => file && start((report) => shelf.stage(file, { digest, report }).finally(file.discard)),
      (failure: unknown) => toast(t(failureKey(failure)), { tone: "error" }),
    );
  }

  function footer(): ReactElement {
    if (percent !== null)
      return <WorkProgress label={t("backup.restore.checking")} percent={percent} onCancel={cancel} />;
    if (staged) return <RestoreButtons staged={staged} onChoose={choose} />;
    return <Button icon="folder-open-outline" label={t("backup.restore.choose")} onPress={choose} />;
  }

  return (
    <Screen title={t("backup.restore.title")} icon="backup-restore" back={onBack} footer={footer()}>
      {error !== undefined && <Failure error={error} />}
      {staged?.current && staged.current.businessId !== staged.incoming.businessId && (
        <Banner kind="warning" message={t("backup.restore.otherBusiness")} />
      )}
      {staged ? (
        <Comparison {...staged} />
      ) : (
        <EmptyState
          icon="backup-restore"
          title={t("backup.restore.intro")}
          message={t("backup.restore.introHint")}
        />
      )}
    </Screen>
  );
}

function RestoreButtons({ staged, onChoose }: { staged: StagedBackup; onChoose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { begin, busy } = useSwitchBooks(
    "restoreStaged",
    (error) => toast(t(failureKey(error)), { tone: "error" }),
    () => i18n.t("backup.restore.done"),
  );
  const question = staged.current && {
    title: t("backup.restore.question", { name: staged.current.name }),
    message: t("backup.restore.questionHint", { date: format.date(staged.exportDate) }),
    confirmLabel: t("backup.restore.replace"),
    destructive: true,
  };
  return (
    <>
      <Button variant="plain" label={t("backup.restore.chooseAnother")} disabled={busy} onPress={onChoose} />
      <Button label={t("backup.restore.confirm")} busy={busy} onPress={() => begin(question ?? undefined)} />
    </>
  );
}

function Failure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (!(error instanceof BadBackup)) return <Banner kind="error" message={t(failureKey(error))} />;
  return (
    <Banner
      kind="error"
      title={t("backup.restore.refused")}
      message={t(`backup.problems.${error.problem}`, { table: error.table, limit: LARGEST_BACKUP_GB })}
    />
  );
}
