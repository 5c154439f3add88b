import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { troubleOf } from "@/ledger/backup/trouble";
import { markBackedUp, writeBackup } from "@/ledger/backup/write";
import type { Book } from "@/ledger/book";
import type { Progress } from "@/ledger/progress";
import { digest } from "@/services/digest";
import { files } from "@/services/files";
import { Banner, Button, Card, Row, Rows, Screen, Text } from "@/shared/components";
import { useBook, useRefreshLedger, useShop } from "@/shared/data";
import { useShelf } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { SwitchBackRow } from "./SwitchRows";
import { useLongWork } from "./useLongWork";
import { WorkProgress } from "./WorkProgress";

interface Offered {
  name: string;
  restorable: boolean;
}

async function backUp(book: Book, title: string, report: Progress): Promise<Offered> {
  const file = await files.create(title, "json");
  try {
    const written = await writeBackup(book, file, { digest, report });
    report(1);
    await file.offer();
    // The file is out. A disk too full to note that only means that Today asks again.
    if (written.restorable) await markBackedUp(book, written).catch(() => undefined);
    return { name: file.name, restorable: written.restorable };
  } finally {
    file.discard();
  }
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const { name } = useShop();
  const { shelf } = useShelf();
  const refresh = useRefreshLedger();
  const { percent, result, error, start, cancel } = useLongWork<Offered>();

  // The date comes first, since a long name is cut short.
  const begin = (): void => start((report) => backUp(book, `${book.today} ${name}`, report).finally(refresh));

  return (
    <Screen
      title={t("shell.more.backup")}
      footer={
        percent === null ? (
          <Button icon="export-variant" label={t("backup.start")} onPress={begin} />
        ) : (
          <WorkProgress label={t("backup.working")} percent={percent} onCancel={cancel} />
        )
      }
    >
      {error !== undefined && <Failure error={error} />}
      {result?.restorable === false && <Banner kind="error" message={t("backup.unsound")} />}
      {result?.restorable && (
        <Banner
          kind="success"
          title={t("backup.ready")}
          message={t("backup.readyHint", { name: result.name })}
        />
      )}
      <LastBackup />
      <Card>
        <Text>{t("backup.why")}</Text>
        <Text variant="meta">{t("backup.private")}</Text>
      </Card>
      {percent === null && (
        <Rows>
          <Row
            icon="backup-restore"
            title={t("backup.restore.title")}
            meta={t("backup.restore.rowHint")}
            onPress={() => router.navigate("/restore")}
          />
          {shelf.replaced && <SwitchBackRow />}
        </Rows>
      )}
    </Screen>
  );
}

function LastBackup(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastBackupOn, unsavedSince } = useShop();
  const holdsAll = lastBackupOn !== null && unsavedSince === null;
  return (
    <Rows>
      <Row
        icon={holdsAll ? "shield-check-outline" : "shield-alert-outline"}
        tone={holdsAll ? "success" : "warning"}
        title={
          lastBackupOn
            ? t("shell.more.lastBackup", { date: format.date(lastBackupOn) })
            : t("shell.more.noBackup")
        }
        meta={
          holdsAll
            ? t("backup.upToDate")
            : unsavedSince && t("backup.unsaved", { date: format.date(unsavedSince) })
        }
      />
    </Rows>
  );
}

function Failure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const trouble = troubleOf(error);
  if (trouble === "damaged") return <Banner kind="error" message={t("safety.check.damaged")} />;
  return <Banner kind="error" message={t(trouble === "diskFull" ? "backup.diskFull" : "backup.failed")} />;
}
