import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { repairTotals } from "@/ledger/audit/audit";
import { checkBooks, SUBJECTS, type CheckResult } from "@/ledger/audit/checkBooks";
import { LOSS } from "@/ledger/backup/loss";
import { Banner, Button, EmptyState, Row, Rows, Screen, toast } from "@/shared/components";
import { useBook, useLedgerOperation, usePreference } from "@/shared/data";
import { Findings, RecordRows } from "./Findings";
import { useLongWork } from "./useLongWork";
import { WorkProgress } from "./WorkProgress";

const ICONS = {
  documents: "file-document-outline",
  debts: "account-cash-outline",
  accounts: "wallet-outline",
  stock: "package-variant-closed",
} as const;

const BANNERS = {
  sound: "success",
  repairable: "warning",
  unrepairable: "warning",
  damaged: "error",
} as const;

export function CheckBooksScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const { percent, result, error, start, cancel } = useLongWork<CheckResult>();
  const [loss, setLoss] = usePreference(LOSS);
  const repair = useLedgerOperation(repairTotals, { repeatable: true });

  const check = (): void => start((report) => checkBooks(book, report));

  function repairAndCheck(): void {
    repair.attempt(undefined, () => {
      toast(t("safety.check.repaired"));
      check();
    });
  }

  function footer(): ReactElement {
    if (percent !== null)
      return <WorkProgress label={t("safety.check.working")} percent={percent} onCancel={cancel} />;
    if (result?.verdict === "damaged")
      return <Button label={t("safety.repair.title")} onPress={() => router.navigate("/restore-damaged")} />;
    if (result?.verdict === "repairable") {
      return <Button label={t("safety.check.repair")} busy={repair.busy} onPress={repairAndCheck} />;
    }
    return <Button label={t(result ? "safety.check.again" : "safety.check.start")} onPress={check} />;
  }

  return (
    <Screen title={t("shell.more.checkBooks")} icon="shield-check-outline" footer={footer()}>
      {error !== undefined && <Banner kind="error" message={t("safety.check.failed")} />}
      {result ? (
        <Report result={result} />
      ) : (
        !loss && (
          <EmptyState
            icon="shield-check-outline"
            title={t("safety.check.intro")}
            message={t("safety.check.introHint")}
          />
        )
      )}
      <Findings linked loss={loss} faults={[]} onDealtWith={() => setLoss(null)} />
    </Screen>
  );
}

function Report({ result }: { result: CheckResult }): ReactElement {
  const { t } = useTranslation();
  const { verdict } = result;
  return (
    <>
      <Banner kind={BANNERS[verdict]} message={t(`safety.check.${verdict}`)} />
      {result.verdict !== "damaged" && <RecordRows linked records={result.records} />}
      {result.verdict !== "damaged" && (
        <Rows>
          {SUBJECTS.map((subject) => (
            <Row
              key={subject}
              icon={ICONS[subject]}
              title={t(`safety.check.subjects.${subject}`)}
              pill={
                result.faults[subject] === 0
                  ? { label: t("safety.check.correct"), tone: "success" }
                  : { label: t("safety.check.faults", { count: result.faults[subject] }), tone: "danger" }
              }
            />
          ))}
        </Rows>
      )}
    </>
  );
}
