import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addWarehouse, renameWarehouse, type Warehouse } from "@/ledger/stock/warehouses";
import { useLedgerOperation } from "@/shared/data";
import { FormSheet, TextField, useAppForm } from "@/shared/form";
import { warehouseSchema } from "../validation";

/** Renames a warehouse, or without one adds one. */
export function WarehouseSheet({
  warehouse,
  onClose,
}: {
  warehouse?: Warehouse;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm(warehouseSchema, { name: warehouse?.name ?? "" });
  const add = useLedgerOperation(addWarehouse);
  const rename = useLedgerOperation(renameWarehouse);

  async function save({ name }: { name: string }): Promise<void> {
    await (warehouse ? rename.run({ id: warehouse.id, name }) : add.run(name));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(warehouse ? "stock.warehouses.rename" : "stock.warehouses.add")}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t("common.name")}
        autoFocus
        onSubmitEditing={form.submit(save)}
      />
    </FormSheet>
  );
}
