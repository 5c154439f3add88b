import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StagedBackup } from "@/ledger/backup/shelf";
import { troubleOf } from "@/ledger/backup/trouble";
import { Banner, Button, EmptyState, Screen, toast } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { i18n } from "@/shared/i18n";
import { Comparison } from "./Comparison";
import { Findings } from "./Findings";
import { useLongWork } from "./useLongWork";
import { useSwitchBooks } from "./useSwitchBooks";
import { WorkProgress } from "./WorkProgress";

function failureKey(error: unknown): "backup.diskFull" | `safety.repair.${"hopeless" | "failed"}` {
  const trouble = troubleOf(error);
  if (trouble === "diskFull") return "backup.diskFull";
  return trouble === "damaged" ? "safety.repair.hopeless" : "safety.repair.failed";
}

/** Makes sound books of all that can be read in damaged ones. It also serves when those will not open. */
export function RepairScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { shelf } = useShelf();
  const { percent, result, error, start, cancel } = useLongWork<StagedBackup>();
  const { begin, busy } = useSwitchBooks(
    "restoreStaged",
    (failure) => toast(t(failureKey(failure)), { tone: "error" }),
    () => i18n.t("safety.repair.done"),
  );

  useEffect(() => () => void shelf.discardStaged().catch(() => undefined), [shelf]);

  function footer(): ReactElement {
    if (percent !== null)
      return <WorkProgress label={t("safety.repair.working")} percent={percent} onCancel={cancel} />;
    if (!result)
      return (
        <Button
          label={t("safety.repair.start")}
          onPress={() => start((report) => shelf.stageSalvage(report))}
        />
      );
    // Books that will not open were shown in the phone's language, and not in the owner's.
    const language = result.loss?.missing.includes("business") ? undefined : result.incoming.language;
    return <Button label={t("safety.repair.use")} busy={busy} onPress={() => begin({ language })} />;
  }

  return (
    <Screen title={t("safety.repair.title")} icon="wrench-outline" back={onBack} footer={footer()}>
      {error !== undefined && <Banner kind="error" message={t(failureKey(error))} />}
      {result ? (
        <>
          {!result.loss && <Banner kind="success" message={t("safety.repair.whole")} />}
          <Findings {...result} />
          {!!result.loss?.missing.length && <Banner message={t("safety.repair.orRestore")} />}
          <Comparison {...result} current={null} />
        </>
      ) : (
        <EmptyState
          icon="wrench-outline"
          title={t("safety.repair.intro")}
          message={t("safety.repair.introHint")}
        />
      )}
    </Screen>
  );
}
