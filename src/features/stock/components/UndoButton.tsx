import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { undoBatch, type BatchDetail } from "@/ledger/stock/batches";
import { shortagesAfter } from "@/ledger/stock/shortages";
import { countAfter } from "@/ledger/stock/warnings";
import { Button, confirm, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

export function UndoButton({ batch: { id, kind, date, movements } }: { batch: BatchDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { baseCurrency } = useShop();
  const undo = useLedgerOperation(undoBatch);

  async function ask(): Promise<void> {
    const short = await shortagesAfter(
      book,
      movements.map((movement) => ({ ...movement, qty: -movement.qty })),
    );
    const count = await countAfter(book, {
      date,
      batchId: id,
      productIds: movements.map(({ productId }) => productId),
      warehouseIds: [...new Set(movements.map(({ warehouseId }) => warehouseId))],
    });
    // The price that an entry replaced is not kept, so it cannot be put back.
    const priced =
      kind === "entry" &&
      movements.find(({ unitCost, purchasePrice }) => unitCost && unitCost === purchasePrice);
    const paragraphs = [
      t("stock.undo.hint"),
      short.length > 0 && t("stock.goesNegative", { count: short.length }),
      priced &&
        t("stock.undo.priceStays", {
          name: priced.name,
          price: format.money(priced.purchasePrice, baseCurrency),
        }),
      count && t("stock.undo.counted", { name: count.name, date: format.date(count.date) }),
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
