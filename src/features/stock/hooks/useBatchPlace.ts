import { useTranslation } from "react-i18next";
import type { Batch } from "@/ledger/stock/batches";

/** Gives a batch's warehouse, or a transfer's two. */
export function useBatchPlace(): (batch: Pick<Batch, "warehouseName" | "toWarehouseName">) => string {
  const { t } = useTranslation();
  return ({ warehouseName: from, toWarehouseName: to }) =>
    to ? t("stock.transfer.route", { from, to }) : from;
}
