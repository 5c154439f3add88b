import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { undoBatch, type BatchDetail } from "@/ledger/stock/batches";
import { shortagesAfter } from "@/ledger/stock/shortages";
import { Button, confirm, toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";

export function UndoButton({ batch: { id, movements } }: { batch: BatchDetail }): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const undo = useLedgerOperation(undoBatch);

  async function ask(): Promise<void> {
    const short = await shortagesAfter(
      book,
      movements.map((movement) => ({ ...movement, qty: -movement.qty })),
    );
    const paragraphs = [
      t("stock.undo.hint"),
      short.length > 0 && t("stock.goesNegative", { count: short.length }),
    ];
    const question = { title: t("stock.undo.question"), message: paragraphs.filter(Boolean).join("\n\n") };
    if (await confirm({ ...question, confirmLabel: t("common.undo"), destructive: true })) undo.attempt(id);
  }

  return (
    <Button
      variant="danger"
      icon="undo"
      label={t("common.undo")}
      busy={undo.busy}
      onPress={() => void ask().catch(() => toast(t("shell.loadFailed"), { tone: "error" }))}
    />
  );
}
