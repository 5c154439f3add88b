import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { labelsInUse } from "@/ledger/products/list";
import { marginOf } from "@/ledger/products/margin";
import { fold } from "@/ledger/text/search";
import { ProductKindField, SalePriceField, WarehouseField } from "@/shared/business/pickers";
import { Chip, ChipBar, Inline, Text } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { PriceField, PercentField, QuantityField, TextField, type AppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { ScanButton } from "@/shared/scanner";
import { productSchema, type ProductValues, type ValidProduct } from "../validation";

interface FormProps {
  form: AppForm<ProductValues, ValidProduct>;
}

const EDITED = { shouldDirty: true, shouldValidate: true };
const CODE_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

export function ProductFields(props: FormProps & { isNew?: boolean; kindFixed?: boolean }): ReactElement {
  const { form, isNew, kindFixed } = props;
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const [kind, unit, openingStock] = useWatch({
    control: form.control,
    name: ["kind", "unit", "openingStock"],
  });
  const isGoods = kind === "product";
  return (
    <>
      <TextField form={form} name="name" label={t("common.name")} />
      {!kindFixed && <ProductKindField form={form} name="kind" />}
      <Inline>
        <SalePriceField form={form} name="salePrice" />
        <PriceField
          form={form}
          name="purchasePrice"
          label={t("products.purchasePrice")}
          currency={baseCurrency}
        />
      </Inline>
      <MarginNote form={form} />
      <PercentField form={form} name="vatRate" label={t("common.vat")} />
      {isGoods && (
        <Inline>
          {isNew && (
            <QuantityField form={form} name="openingStock" label={t("products.openingStock")} unit={unit} />
          )}
          <QuantityField
            form={form}
            name="minStock"
            label={t("products.minStock")}
            hint={t("products.minStockHint")}
            unit={unit}
          />
        </Inline>
      )}
      {isGoods && !!openingStock && <WarehouseField form={form} name="warehouseId" />}
      <TextField
        form={form}
        name="barcode"
        label={t("products.barcode")}
        {...CODE_INPUT}
        trailing={<ScanButton onCode={(code) => form.setValue("barcode", code, EDITED)} />}
      />
      <TextField form={form} name="sku" label={t("products.sku")} {...CODE_INPUT} />
      <LabelField form={form} name="category" label={t("common.category")} />
      <LabelField
        form={form}
        name="unit"
        label={t("products.unit")}
        usual={(isGoods ? GOODS_UNITS : SERVICE_UNITS).map((each) => t(`products.units.${each}`))}
      />
    </>
  );
}

const GOODS_UNITS = ["piece", "kilogram", "litre", "metre", "box"] as const;
const SERVICE_UNITS = ["hour", "day"] as const;

const pricesSchema = productSchema.pick({ purchasePrice: true, salePrice: true, vatRate: true });

function MarginNote({ form }: FormProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency, pricesIncludeVat } = useShop();
  const prices = pricesSchema.safeParse(useWatch({ control: form.control })).data;
  const margin = prices && marginOf(prices, pricesIncludeVat === 1);
  if (!margin) return null;
  const amount = format.money(margin.amount, baseCurrency);
  return (
    <Text aria-live="polite" variant="label" color={margin.isLoss ? "danger" : "success"}>
      {margin.isLoss
        ? t("products.loss", { amount })
        : t("products.marginIs", { amount, percent: format.percent(margin.share) })}
    </Text>
  );
}

const MOST_SUGGESTIONS = 12;

interface LabelFieldProps extends FormProps {
  name: "category" | "unit";
  label: string;
  usual?: readonly string[];
}

/** Free text, with what other products use one tap away, so that one category is not spelled two ways. */
function LabelField({ form, name, label, usual = [] }: LabelFieldProps): ReactElement {
  const typed = useWatch({ control: form.control, name }).trim();
  const { data: used = [] } = useLedgerQuery(labelsInUse, name);
  const known = [...new Set([...used, ...usual])];
  const suggestions = known.includes(typed)
    ? known
    : known.filter((each) => fold(each).includes(fold(typed)));
  return (
    <View>
      <TextField
        form={form}
        name={name}
        label={label}
        autoCapitalize={name === "unit" ? "none" : "sentences"}
      />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((each) => (
            <Chip
              key={each}
              label={each}
              selected={each === typed}
              onPress={() => form.setValue(name, each, EDITED)}
            />
          ))}
        </ChipBar>
      )}
    </View>
  );
}
