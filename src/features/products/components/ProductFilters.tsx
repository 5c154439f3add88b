import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { labelsInUse, type ProductFilter } from "@/ledger/products/list";
import { allWarehouses } from "@/ledger/stock/warehouses";
import { Chip, ChipBar, PickerSheet, type PickerOption } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";

export const VIEWS = ["low", "negative", "archived"] as const;
export type ProductView = (typeof VIEWS)[number];

const VIEW_LABELS = { low: "stock.low", negative: "stock.negative", archived: "common.archived" } as const;

interface ProductFiltersProps extends ProductFilter {
  view: ProductView | undefined;
  /** Given the route's parameters that change. An empty one is off. */
  onChange: (changes: Record<string, string>) => void;
}

export function ProductFilters({ view, category, warehouseId, onChange }: ProductFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { data: categories = [] } = useLedgerQuery(labelsInUse, "category");
  const { data: warehouses = [] } = useLedgerQuery(allWarehouses);
  const [low, ...otherViews] = VIEWS.map((each) => (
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
      {low}
      {(categories.length > 0 || !!category) && (
        <FilterChip
          title={t("common.category")}
          options={categories.map((each) => ({ value: each, label: each }))}
          value={category ?? ""}
          onChange={(value) => onChange({ category: value })}
        />
      )}
      {(warehouses.length > 1 || !!warehouseId) && (
        <FilterChip
          title={t("common.warehouse")}
          options={warehouses.map(({ id, name }) => ({ value: String(id), label: name }))}
          value={String(warehouseId ?? "")}
          onChange={(value) => onChange({ warehouseId: value })}
        />
      )}
      {otherViews}
    </ChipBar>
  );
}

interface FilterChipProps {
  title: string;
  options: readonly PickerOption<string>[];
  value: string;
  onChange: (value: string) => void;
}

function FilterChip({ title, options, value, onChange }: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        kind="picker"
        label={chosen ?? title}
        accessibilityLabel={t("form.labelled", { label: title, value: chosen ?? t("common.all") })}
        selected={value !== ""}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={title}
        options={[{ value: "", label: t("common.all") }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
