import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { takeTurns, type Turn } from "@/ledger/documents/repeats";
import { toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";

/** Issues invoices that are on screen, and offers to open them so that they can be sent. */
export function useIssuingTurns(): { issue: (turns: readonly Turn[]) => void; busy: boolean } {
  const { t } = useTranslation();
  const { attempt, busy } = useLedgerOperation(takeTurns);

  function tell(ids: number[]): void {
    const onPress = (): void =>
      router.navigate(ids.length === 1 ? `/documents/${ids[0]}` : "/documents/repeats");
    toast(t("documents.repeat.issued", { count: ids.length }), {
      action: { label: t("common.send"), onPress },
    });
  }

  return { busy, issue: (turns) => attempt({ turns, as: "issued" }, tell) };
}
