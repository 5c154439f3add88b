import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { transferStock } from "@/ledger/stock/transfer";
import type { Warehouse } from "@/ledger/stock/warehouses";
import { WarehouseField } from "@/shared/business/pickers";
import { EmptyState, Inline, Screen } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { useAppForm } from "@/shared/form";
import { MovementForm } from "./components/MovementForm";
import { StockChange } from "./components/StockChange";
import { WarehouseSheet } from "./components/WarehouseSheet";
import { WithStart, type Start } from "./components/WithStart";
import { shortLines, useStockLevels } from "./hooks/useStockLevels";
import { blankMovement, transferSchema } from "./validation";

export function StockTransferScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithStart title={t("stock.kinds.transfer")}>
      {(start) => {
        const destination = start.warehouses.find(({ id }) => id !== start.source.id);
        return destination ? <TransferForm {...start} destination={destination} /> : <OneWarehouse />;
      }}
    </WithStart>
  );
}

function OneWarehouse(): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <Screen title={t("stock.kinds.transfer")}>
      <EmptyState
        icon="warehouse"
        title={t("stock.transfer.needsTwo")}
        action={{ label: t("stock.warehouses.add"), onPress: () => setAdding(true) }}
      />
      {adding && <WarehouseSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function TransferForm({
  product,
  warehouses,
  source,
  destination,
}: Start & { destination: Warehouse }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const transfer = useLedgerOperation(transferStock);
  const form = useAppForm(transferSchema, {
    ...blankMovement(source.id, today, product),
    toWarehouseId: destination.id,
  });
  const [lines, from, to] = useWatch({
    control: form.control,
    name: ["lines", "warehouseId", "toWarehouseId"],
  });
  const levelOf = useStockLevels(lines);
  const nameOf = (id: number | null): string | undefined => warehouses.find((each) => each.id === id)?.name;

  return (
    <MovementForm
      form={form}
      title={t("stock.kinds.transfer")}
      withArchived
      onSave={async ({ warehouseId, ...rest }) =>
        `/stock/${await transfer.run({ ...rest, fromWarehouseId: warehouseId })}` as const
      }
      savedMessage={t("stock.transfer.saved")}
      short={shortLines(lines, from, levelOf)}
      above={
        <Inline minWidth={160}>
          {/* Choosing the other side's warehouse swaps the two. */}
          <WarehouseField
            form={form}
            name="warehouseId"
            label={t("stock.transfer.from")}
            onChosen={({ id }) => id === to && form.setValue("toWarehouseId", from)}
          />
          <WarehouseField
            form={form}
            name="toWarehouseId"
            label={t("stock.transfer.to")}
            onChosen={({ id }) => id === from && form.setValue("warehouseId", to)}
          />
        </Inline>
      }
      beneathLine={({ productId, qty }) => (
        <>
          <StockChange warehouseName={nameOf(from)} before={levelOf(productId, from)} change={-(qty ?? 0)} />
          <StockChange warehouseName={nameOf(to)} before={levelOf(productId, to)} change={qty ?? 0} />
        </>
      )}
    />
  );
}
