import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { productDetail, type ProductDetail } from "@/ledger/products/detail";
import { addProduct, updateProduct } from "@/ledger/products/operations";
import { LoadingScreen, toast } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { FormScreen, useAppForm } from "@/shared/form";
import { useGoBack } from "@/shared/navigation";
import { useFreeLimit } from "@/shared/business/pickers";
import { ProductFields } from "./components/ProductFields";
import { productSchema, valuesOf, type ProductValues, type ValidProduct } from "./validation";

export function NewProductScreen(): ReactElement {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  const { defaultVat } = useShop();
  const [{ round, start }, setForm] = useState({
    round: 0,
    start: valuesOf({ barcode, vatRate: defaultVat }),
  });
  return (
    <NewProductForm
      key={round}
      start={start}
      onAnother={(next) => setForm({ round: round + 1, start: next })}
    />
  );
}

interface NewProductFormProps {
  start: ProductValues;
  onAnother: (start: ProductValues) => void;
}

function NewProductForm({ start, onAnother }: NewProductFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/products");
  const withRoom = useFreeLimit("products");
  const form = useAppForm(productSchema, start);
  const add = useLedgerOperation(addProduct);

  function save({ openingStock, warehouseId, ...fields }: ValidProduct): Promise<number> {
    const qty = fields.kind === "product" ? openingStock : 0;
    return add.run({ ...fields, openingStock: { qty, warehouseId: warehouseId ?? undefined } });
  }

  async function saveAndAddAnother(values: ValidProduct): Promise<void> {
    await save(values);
    const { name, kind, category, unit, vatRate, warehouseId } = values;
    toast(t("products.added", { name }));
    onAnother({ ...valuesOf({ kind, category, unit, vatRate }), warehouseId });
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
        toast(t("products.added", { name: form.getValues("name").trim() }), {
          action: { label: t("stock.view"), onPress: () => router.navigate(`/products/${id}`) },
        });
        goBack();
      }}
      onSaveAndAddAnother={saveAndAddAnother}
    >
      <ProductFields form={form} isNew />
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
  return (
    <FormScreen
      form={form}
      title={t("products.edit")}
      icon="tag-outline"
      onSave={(fields) => update.run({ ...fields, id: product.id })}
    >
      <ProductFields form={form} kindFixed={product.firstMovedOn !== null} />
    </FormScreen>
  );
}
