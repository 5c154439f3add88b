import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { stockLevelsOf } from "@/ledger/stock/levels";
import { WarehousePicker } from "@/shared/business/pickers";
import { useQuantityText } from "@/shared/business/stock";
import { Button } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { FormSheet, QuantityField, useAppForm } from "@/shared/form";
import type { CountedProduct } from "../countWork";
import type { CountInProgress } from "../hooks/useCount";
import { countedSchema } from "../validation";

interface CountSheetProps {
  count: CountInProgress;
  product: CountedProduct;
  onCounted: () => void;
  onClose: () => void;
}

/** Takes the number of one product on the shelf. */
export function CountSheet({ count, product, onCounted, onClose }: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { plain } = useQuantityText();
  const { warehouse, lines } = count;
  const before = lines.find(({ id }) => id === product.id);
  const form = useAppForm(countedSchema, { counted: before?.counted ?? null });
  const { data: levels } = useLedgerQuery(stockLevelsOf, [product.id]);
  const inBook = levels && (levels.find(({ warehouseId }) => warehouseId === warehouse.id)?.qty ?? 0);

  async function save({ counted }: { counted: number }): Promise<void> {
    // A number left as it was is no recount, so it keeps the moment at which it was counted.
    if (counted !== before?.counted) await count.record(product, counted);
    onClose();
    onCounted();
  }

  function remove(): void {
    count.remove(product.id);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={product.name}
      saveLabel={t("common.done")}
      onSave={save}
      onClose={onClose}
      beside={before && <Button variant="danger" label={t("common.remove")} onPress={remove} />}
    >
      {lines.length === 0 && <WarehousePicker value={warehouse.id} onChange={count.chooseWarehouse} />}
      <QuantityField
        form={form}
        name="counted"
        label={t("stock.count.onShelf")}
        hint={
          inBook === undefined
            ? undefined
            : t("stock.count.inBook", { warehouse: warehouse.name, qty: plain(inBook) })
        }
        unit={product.unit}
        autoFocus
        onSubmitEditing={form.submit(save)}
      />
    </FormSheet>
  );
}
