import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { transferStock } from "@/ledger/stock/transfer";
import type { Warehouse } from "@/ledger/stock/warehouses";
import { WarehousePicker } from "@/shared/business/pickers";
import { EmptyState, Inline, Screen } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { WarehouseSheet } from "./components/WarehouseSheet";
import { withId, WithStart, type Start } from "./components/WithStart";
import { MovingScreen } from "./moving/MovingScreen";
import { StockChange } from "./moving/StockChange";
import { useMoving } from "./moving/useMoving";
import { inStockUnits, useQuantities } from "./moving/useQuantities";
import { blankMoving, STOCK_WORK, transferSchema } from "./moving/work";

export function StockTransferScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithStart title={t("stock.transfer.title")}>
      {(start) => {
        const source = start.source ?? start.byDefault;
        const destination = start.warehouses.find(({ id }) => id !== source.id);
        return destination ? <Transferring {...start} {...{ source, destination }} /> : <OneWarehouse />;
      }}
    </WithStart>
  );
}

function OneWarehouse(): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <Screen title={t("stock.transfer.title")}>
      <EmptyState
        icon="warehouse"
        title={t("stock.transfer.needsTwo")}
        action={{ label: t("stock.warehouses.add"), onPress: () => setAdding(true) }}
      />
      {adding && <WarehouseSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function Transferring({
  product,
  warehouses,
  source,
  destination,
}: Start & Record<"source" | "destination", Warehouse>): ReactElement {
  const { t } = useTranslation();
  const work = useMoving(
    {
      ...STOCK_WORK.transfer,
      schema: transferSchema,
      blank: { ...blankMoving(source.id, product), toWarehouseId: destination.id },
    },
    product,
  );
  const { date, note } = work.content;
  const from = withId(warehouses, work.content.warehouseId) ?? source;
  const to = withId(warehouses, work.content.toWarehouseId) ?? destination;
  const priced = useQuantities(work.content.lines, from.id);
  const transfer = useLedgerOperation(transferStock, { token: work.token });
  const route = { fromWarehouseId: from.id, toWarehouseId: to.id };

  return (
    <MovingScreen
      title={t("stock.transfer.title")}
      {...{ work, priced }}
      warehouseId={from.id}
      onSave={async (lines) =>
        `/stock/${await transfer.run({ ...route, lines: inStockUnits(lines), date: date ?? undefined, note })}` as const
      }
      busy={transfer.busy}
      savedMessage={t("stock.transfer.saved")}
      above={
        <Inline>
          {/* Choosing the other side's warehouse swaps the two. */}
          <WarehousePicker
            label={t("stock.transfer.from")}
            value={from.id}
            onChange={({ id }) =>
              work.set({ warehouseId: id, toWarehouseId: id === to.id ? from.id : to.id })
            }
          />
          <WarehousePicker
            label={t("stock.transfer.to")}
            value={to.id}
            onChange={({ id }) =>
              work.set({ toWarehouseId: id, warehouseId: id === from.id ? to.id : from.id })
            }
          />
        </Inline>
      }
      beneath={(row) => (
        <>
          <StockChange row={row} rows={priced.rows} warehouse={from} sign={-1} />
          <StockChange row={row} rows={priced.rows} warehouse={to} sign={1} />
        </>
      )}
    />
  );
}
