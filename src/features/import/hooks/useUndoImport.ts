import { useTranslation } from "react-i18next";
import { undoImport } from "@/ledger/import/undo";
import { confirm, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";

/** `undo` asks first. */
export function useUndoImport(): { undo: (id: number, onUndone?: () => void) => void; busy: boolean } {
  const { t } = useTranslation();
  const { attempt, busy } = useLedgerOperation(undoImport);

  async function undo(id: number, onUndone?: () => void): Promise<void> {
    const question = { title: t("import.undo.question"), message: t("import.undo.message") };
    if (!(await confirm({ ...question, confirmLabel: t("common.undo"), destructive: true }))) return;
    attempt(id, () => {
      toast(t("import.undo.done"));
      onUndone?.();
    });
  }
  return { undo: (id, onUndone) => void undo(id, onUndone), busy };
}
