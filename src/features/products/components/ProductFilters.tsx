import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { labelsInUse, type ProductFilter } from "@/ledger/products/list";
import { allWarehouses } from "@/ledger/stock/warehouses";
import { Chip, ChipBar, FilterChip } from "@/shared/components";
import { useLedgerQuery, useTrade } from "@/shared/data";

export const VIEWS = ["low", "negative", "archived"] as const;
export type ProductView = (typeof VIEWS)[number];

const VIEW_LABELS = { low: "stock.low", negative: "common.belowZero", archived: "common.archived" } as const;

interface ProductFiltersProps extends ProductFilter {
  view: ProductView | undefined;
  /** Given the route's parameters that change. An empty one is off. */
  onChange: (changes: Record<string, string>) => void;
}

export function ProductFilters({ view, category, warehouseId, onChange }: ProductFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { data: categories = [] } = useLedgerQuery(labelsInUse, "category");
  const { data: warehouses = [] } = useLedgerQuery(allWarehouses);
  const { keepsStock } = useTrade();
  const [low, negative, archived] = VIEWS.map((each) => (
    <Chip
      key={each}
      kind="checkbox"
      label={t(VIEW_LABELS[each])}
      selected={view === each}
      onPress={() => onChange({ filter: view === each ? "" : each })}
    />
  ));
  return (
    <ChipBar>
      {keepsStock && low}
      {(categories.length > 0 || !!category) && (
        <FilterChip
          label={t("common.category")}
          options={categories.map((each) => ({ value: each, label: each }))}
          value={category ?? null}
          onChange={(value) => onChange({ category: value ?? "" })}
        />
      )}
      {(warehouses.length > 1 || !!warehouseId) && (
        <FilterChip
          label={t("common.warehouse")}
          options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={warehouseId ?? null}
          onChange={(value) => onChange({ warehouseId: String(value ?? "") })}
        />
      )}
      {keepsStock && negative}
      {archived}
    </ChipBar>
  );
}
