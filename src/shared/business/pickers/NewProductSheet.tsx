import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { addProduct } from "@/ledger/products/operations";
import { offeredProduct, type OfferedProduct } from "@/ledger/picking/offered";
import { Banner, Inline } from "@/shared/components";
import { useBook, useLedgerOperation, useShop, useTrade } from "@/shared/data";
import { FormSheet, PercentField, QuantityField, rules, TextField, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { LabelField } from "./LabelField";
import { ProductKindField, SalePriceField } from "./ProductBasics";
import type { ProductSeed } from "./productChoice";

const schema = z.object({
  name: rules.text(),
  kind: z.enum(["product", "service"]),
  unit: rules.optionalText(),
  salePrice: rules.price(),
  vatRate: rules.percent(),
  stock: rules.quantity("notNegative").nullable(),
});

interface NewProductSheetProps extends ProductSeed {
  /** For a caller that moves stock itself, so the form asks for neither a kind nor opening stock. */
  goodsOnly?: boolean;
  onClose: () => void;
  onAdded: (product: OfferedProduct) => void;
}

/** The few fields that a product needs in order to be sold now. */
export function NewProductSheet(props: NewProductSheetProps): ReactElement {
  const { name = "", barcode, goodsOnly, onClose, onAdded } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { defaultVat } = useShop();
  const { usesVat } = useTrade();
  const add = useLedgerOperation(addProduct);
  const form = useAppForm(schema, {
    name,
    kind: "product",
    unit: "",
    salePrice: null,
    vatRate: defaultVat,
    stock: null,
  });
  const [kind, unit] = useWatch({ control: form.control, name: ["kind", "unit"] });

  async function save({ stock, ...fields }: z.output<typeof schema>): Promise<void> {
    const openingStock = stock && fields.kind === "product" ? { qty: stock } : undefined;
    const id = await add.run({ ...fields, barcode, openingStock });
    const product = await offeredProduct(book, id);
    onClose();
    if (product) onAdded(product);
  }

  return (
    <FormSheet
      form={form}
      title={t(barcode ? "pickers.createWithCode" : "pickers.new.product")}
      onSave={save}
      onClose={onClose}
    >
      {!!barcode && <Banner message={t("pickers.unknownCode", { code: format.code(barcode) })} />}
      <TextField form={form} name="name" label={t("common.name")} autoFocus={!barcode} />
      <Inline>
        <SalePriceField form={form} name="salePrice" />
        {usesVat && <PercentField form={form} name="vatRate" label={t("common.vat")} />}
      </Inline>
      <LabelField form={form} name="unit" of="unit" kind={kind} />
      {!goodsOnly && !barcode && <ProductKindField form={form} name="kind" />}
      {!goodsOnly && kind === "product" && (
        <QuantityField form={form} name="stock" label={t("pickers.stockNow")} unit={unit} />
      )}
    </FormSheet>
  );
}
