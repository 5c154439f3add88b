import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { barcodeOf } from "@/ledger/codes/gtin";
import { marginOf } from "@/ledger/products/margin";
import { LabelField, ProductKindField, SalePriceField, WarehouseField } from "@/shared/business/pickers";
import { Inline, Text } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { MoreFields, PercentField, PriceField, QuantityField, TextField, type AppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { ScanButton } from "@/shared/scanner";
import { CODE_INPUT, EDITED, productSchema, type ProductValues, type ValidProduct } from "../validation";
import { PacksField } from "./PacksField";

interface FormProps {
  form: AppForm<ProductValues, ValidProduct>;
}

interface ProductFieldsProps extends FormProps {
  isNew?: boolean;
  kindFixed?: boolean;
  /** Shows packs, category and SKU from the start. */
  detailed: boolean;
}

export function ProductFields(props: ProductFieldsProps): ReactElement {
  const { form, isNew, kindFixed, detailed } = props;
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const { usesVat, keepsStock } = useTrade();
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
      {usesVat && <PercentField form={form} name="vatRate" label={t("common.vat")} />}
      <LabelField form={form} name="unit" of="unit" kind={kind} />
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
      {(isGoods || keepsStock) && (
        <TextField
          form={form}
          name="barcode"
          label={t("products.barcode")}
          {...CODE_INPUT}
          trailing={<ScanButton onCode={(code) => form.setValue("barcode", barcodeOf(code), EDITED)} />}
        />
      )}
      <MoreFields
        startsOpen={detailed}
        holds={[isGoods && t("products.packs.title"), t("common.category"), t("products.sku")]}
      >
        {isGoods && <PacksField form={form} />}
        <LabelField form={form} name="category" of="category" kind={kind} />
        <TextField form={form} name="sku" label={t("products.sku")} {...CODE_INPUT} />
      </MoreFields>
    </>
  );
}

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
