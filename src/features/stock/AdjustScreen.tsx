import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { ADJUSTMENT_REASONS, adjustStock } from "@/ledger/stock/adjust";
import { WarehousePicker } from "@/shared/business/pickers";
import { Segmented } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { withId, WithStart, type Start } from "./components/WithStart";
import { MovingScreen } from "./moving/MovingScreen";
import { StockChange } from "./moving/StockChange";
import { useMoving } from "./moving/useMoving";
import { inStockUnits, useQuantities } from "./moving/useQuantities";
import { adjustmentSchema, blankMoving, STOCK_WORK } from "./moving/work";

export function AdjustScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithStart title={t("stock.adjust.title")}>{(start) => <TakingOut {...start} />}</WithStart>;
}

function TakingOut({ product, warehouses, byDefault, source = byDefault }: Start): ReactElement {
  const { t } = useTranslation();
  const work = useMoving<z.infer<typeof adjustmentSchema>>(
    {
      ...STOCK_WORK.adjustment,
      schema: adjustmentSchema,
      blank: { ...blankMoving(source.id, product), reason: "spoilage" },
    },
    product,
  );
  const { reason, date, note } = work.content;
  const warehouse = withId(warehouses, work.content.warehouseId) ?? source;
  const priced = useQuantities(work.content.lines, warehouse.id);
  const adjust = useLedgerOperation(adjustStock, { token: work.token });
  return (
    <MovingScreen
      title={t("stock.adjust.title")}
      {...{ work, priced }}
      warehouseId={warehouse.id}
      onSave={async (lines) =>
        `/stock/${await adjust.run({ reason, warehouseId: warehouse.id, lines: inStockUnits(lines), date: date ?? undefined, note })}` as const
      }
      busy={adjust.busy}
      savedMessage={t("stock.adjust.saved")}
      above={
        <>
          <Segmented
            label={t("stock.adjust.reason")}
            options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stock.kinds.${value}`) }))}
            value={reason}
            onChange={(chosen) => work.set({ reason: chosen })}
          />
          <WarehousePicker value={warehouse.id} onChange={({ id }) => work.set({ warehouseId: id })} />
        </>
      }
      beneath={(row) => <StockChange {...{ row, warehouse }} rows={priced.rows} sign={-1} />}
    />
  );
}
