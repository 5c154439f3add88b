import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { labelsInUse, listProducts } from "@/ledger/products/list";
import { countedSoFar, type CountedProduct } from "@/ledger/stock/openCounts";
import { useQuantityText } from "@/shared/business/stock";
import { Chip, ChipBar, EmptyState, FilterChip, PagedList, Row } from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { CountedRow } from "./CountedRow";

interface CountListProps {
  warehouseId: number;
  header: ReactNode;
  onPick: (product: CountedProduct) => void;
}

export function ToCount({ warehouseId, header, onPick }: CountListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inPacks } = useQuantityText();
  const [withZero, setWithZero] = useState(false);
  const [category, setCategory] = useState<string | null>(null);
  const { data: categories = [] } = useLedgerQuery(labelsInUse, "category");
  const products = useLedgerPages(listProducts, { view: "uncounted", warehouseId, withZero, category });
  return (
    <PagedList
      query={products}
      keyOf={({ id }) => id}
      renderRow={(product) => (
        <Row
          title={product.name}
          meta={product.sku && format.code(product.sku)}
          valueMeta={t("stock.count.book", { qty: inPacks(product.stockHere ?? 0, product) })}
          onPress={() => onPick(product)}
        />
      )}
      header={
        <>
          {header}
          <ChipBar>
            <Chip
              kind="checkbox"
              label={t("stock.count.withZero")}
              selected={withZero}
              onPress={() => setWithZero(!withZero)}
            />
            {categories.length > 0 && (
              <FilterChip
                label={t("common.category")}
                options={categories.map((each) => ({ value: each, label: each }))}
                value={category}
                onChange={setCategory}
              />
            )}
          </ChipBar>
        </>
      }
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t("stock.count.nothingLeft")}
          message={t("stock.count.how")}
        />
      }
    />
  );
}

export function CountedSoFar({ warehouseId, header, onPick }: CountListProps): ReactElement {
  const { t } = useTranslation();
  const lines = useLedgerPages(countedSoFar, { warehouseId });
  return (
    <PagedList
      query={lines}
      keyOf={({ id }) => id}
      renderRow={(line) => <CountedRow line={line} onPress={() => onPick(line)} />}
      header={header}
      empty={
        <EmptyState icon="barcode-scan" title={t("stock.count.nothingYet")} message={t("stock.count.how")} />
      }
    />
  );
}
