import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { looksMistyped } from "@/ledger/prices/mistyped";
import { productDetail, type ProductDetail } from "@/ledger/products/detail";
import { addProduct, updateProduct } from "@/ledger/products/operations";
import { choose, LoadingScreen, toast } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery, useShop, useTrade } from "@/shared/data";
import { FormScreen, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";
import { useFreeLimit } from "@/shared/business/pickers";
import { ProductFields } from "./components/ProductFields";
import {
  productSchema,
  valuesOf,
  withoutServicePacks,
  type ProductValues,
  type ValidProduct,
} from "./validation";

export function NewProductScreen(): ReactElement {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  const { defaultVat } = useShop();
  const { keepsStock } = useTrade();
  const [{ round, start, detailed }, setForm] = useState({
    round: 0,
    detailed: false,
    start: valuesOf({ barcode, kind: keepsStock ? "product" : "service", vatRate: defaultVat }),
  });
  return (
    <NewProductForm
      key={round}
      start={start}
      detailed={detailed}
      onAnother={(next) => setForm({ round: round + 1, ...next })}
    />
  );
}

interface NewProductFormProps {
  start: ProductValues;
  detailed: boolean;
  onAnother: (next: { start: ProductValues; detailed: boolean }) => void;
}

function NewProductForm({ start, detailed, onAnother }: NewProductFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/products");
  const withRoom = useFreeLimit("products");
  const form = useAppForm(productSchema, start);
  const add = useLedgerOperation(addProduct);

  function save(values: ValidProduct): Promise<number> {
    const { openingStock, warehouseId, ...fields } = withoutServicePacks(values);
    const qty = fields.kind === "product" ? openingStock : 0;
    return add.run({ ...fields, openingStock: { qty, warehouseId: warehouseId ?? undefined } });
  }

  async function saveAndAddAnother(values: ValidProduct): Promise<void> {
    await save(values);
    const { name, kind, category, unit, vatRate, warehouseId, sku, packs } = values;
    toast(t("common.added", { name }));
    onAnother({
      start: { ...valuesOf({ kind, category, unit, vatRate }), warehouseId },
      detailed: !!(category || sku || packs.length),
    });
    // At the free limit this opens Upgrade, before another product is typed in vain.
    withRoom(() => undefined);
  }

  return (
    <FormScreen
      form={form}
      title={t("pickers.new.product")}
      icon="tag-outline"
      onSave={save}
      onSaved={(id) => {
        toast(t("common.added", { name: form.getValues("name").trim() }), {
          action: { label: t("stock.view"), onPress: () => router.navigate(`/products/${id}`) },
        });
        goBack();
      }}
      onSaveAndAddAnother={saveAndAddAnother}
    >
      <ProductFields form={form} isNew detailed={detailed} />
    </FormScreen>
  );
}

export function EditProductScreen(): ReactElement {
  const { t } = useTranslation();
  const product = useLedgerQuery(productDetail, Number(useLocalSearchParams<{ id: string }>().id));
  if (product.data) return <EditProductForm product={product.data} />;
  return <LoadingScreen title={t("products.edit")} icon="tag-outline" query={product} />;
}

function EditProductForm({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm(productSchema, valuesOf(product));
  const update = useLedgerOperation(updateProduct);
  const format = useFormat();
  const { baseCurrency } = useShop();

  /** Goods have been costed at a first price that is far from the new one, so it may have been a slip. */
  async function wasMistyped({ purchasePrice }: ValidProduct): Promise<boolean> {
    const { firstMovedOn, firstPurchasePrice, purchasePrice: was } = product;
    if (firstMovedOn === null || was !== firstPurchasePrice || !looksMistyped(was, purchasePrice))
      return false;
    const answer = await choose({
      title: t("products.mistyped.title", { price: format.money(was, baseCurrency) }),
      message: t("products.mistyped.message", { price: format.money(purchasePrice, baseCurrency) }),
      options: [{ value: true, label: t("products.mistyped.yes") }],
      cancelLabel: t("products.mistyped.no"),
    });
    return answer ?? false;
  }

  const save = async (fields: ValidProduct): Promise<void> =>
    update.run({ ...withoutServicePacks(fields), id: product.id, wasMistyped: await wasMistyped(fields) });

  return (
    <FormScreen form={form} title={t("products.edit")} icon="tag-outline" onSave={save}>
      <ProductFields form={form} detailed kindFixed={product.firstMovedOn !== null} />
    </FormScreen>
  );
}
