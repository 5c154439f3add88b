import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ADJUSTMENT_REASONS, adjustStock } from "@/ledger/stock/adjust";
import { WarehouseField } from "@/shared/business/pickers";
import { useBook, useLedgerOperation } from "@/shared/data";
import { SegmentedField, useAppForm } from "@/shared/form";
import { MovementForm } from "./components/MovementForm";
import { StockChange } from "./components/StockChange";
import { WithStart, type Start } from "./components/WithStart";
import { shortLines, useStockLevels } from "./hooks/useStockLevels";
import { adjustmentSchema, blankMovement } from "./validation";

export function AdjustScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithStart title={t("stock.adjust.title")}>{(start) => <AdjustForm {...start} />}</WithStart>;
}

function AdjustForm({ product, warehouses, source }: Start): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const adjust = useLedgerOperation(adjustStock);
  const form = useAppForm(adjustmentSchema, {
    ...blankMovement(source.id, today, product),
    reason: "spoilage",
  });
  const [lines, warehouseId] = useWatch({ control: form.control, name: ["lines", "warehouseId"] });
  const levelOf = useStockLevels(lines);
  return (
    <MovementForm
      form={form}
      title={t("stock.adjust.title")}
      withArchived
      onSave={async (adjustment) => `/stock/${await adjust.run(adjustment)}` as const}
      savedMessage={t("stock.adjust.saved")}
      short={shortLines(lines, warehouseId, levelOf)}
      above={
        <>
          <SegmentedField
            form={form}
            name="reason"
            label={t("stock.adjust.reason")}
            options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stock.kinds.${value}`) }))}
          />
          <WarehouseField form={form} name="warehouseId" />
        </>
      }
      beneathLine={({ productId, qty }) => (
        <StockChange
          warehouseName={warehouses.find(({ id }) => id === warehouseId)?.name}
          before={levelOf(productId, warehouseId)}
          change={-(qty ?? 0)}
        />
      )}
    />
  );
}
