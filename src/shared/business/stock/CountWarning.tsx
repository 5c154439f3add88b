import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/ledger/dates/calendar";
import { countAfter, type Backdating } from "@/ledger/stock/warnings";
import { Banner } from "@/shared/components";
import { useBook, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

interface CountWarningProps extends Pick<Backdating, "warehouseIds"> {
  date: IsoDate | null;
  lines: readonly { productId?: number | null }[];
}

/** For beneath the date of anything that moves stock. It shows only when that date is before a count. */
export function CountWarning({ date, lines, warehouseIds }: CountWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const productIds = lines.flatMap(({ productId }) => productId ?? []);
  const backdated = date !== null && date < today;
  const { data: count } = useLedgerQuery(
    countAfter,
    { date: date ?? today, productIds, warehouseIds },
    { enabled: backdated },
  );
  if (!backdated || !count) return null;
  return (
    <Banner
      kind="warning"
      message={t("stock.beforeCount", { name: count.name, date: format.date(count.date) })}
    />
  );
}
