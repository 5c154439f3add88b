import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { allWarehouses, type Warehouse } from "@/ledger/stock/warehouses";
import { useLedgerQuery } from "@/shared/data";
import { Select } from "@/shared/form";
import type { RecordPickerProps } from "./RecordButton";
import { useChosenField, type PickerFieldProps } from "./useChosenField";
import { usePreselection } from "./usePreselection";

interface WarehouseChoice {
  warehouses: Warehouse[];
  /** The one with that id while it exists, else the default. Undefined until they are read. */
  warehouse: Warehouse | undefined;
  read: UseQueryResult<Warehouse[]>;
}

export function useWarehouseChoice(id: number | null): WarehouseChoice {
  const read = useLedgerQuery(allWarehouses);
  const warehouses = read.data ?? [];
  return { read, warehouses, warehouse: warehouses.find((each) => each.id === id) ?? warehouses[0] };
}

interface WarehousePickerProps extends RecordPickerProps<Warehouse> {
  /** Given the default's id while `value` is null or deleted. */
  onPreselect?: (id: number | null) => void;
}

/** Shows nothing in a business with one warehouse. */
export function WarehousePicker(props: WarehousePickerProps): ReactElement | null {
  const { value, onChange, onPreselect, label, ...button } = props;
  const { t } = useTranslation();
  const { warehouses, warehouse } = useWarehouseChoice(value);
  usePreselection(value, warehouse?.id, onPreselect);
  if (warehouses.length < 2) return null;
  return (
    <Select
      {...button}
      label={label ?? t("common.warehouse")}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={onPreselect ? value : (warehouse?.id ?? null)}
      onChange={(id) => warehouses.filter((each) => each.id === id).forEach(onChange)}
    />
  );
}

export function WarehouseField<Values extends FieldValues>(
  props: PickerFieldProps<Values, Warehouse> & Omit<WarehousePickerProps, "value" | "onChange">,
): ReactElement {
  return <WarehousePicker {...props} {...useChosenField<Values, Warehouse>(props)} />;
}
