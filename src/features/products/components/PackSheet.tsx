import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";
import { barcodeOf } from "@/ledger/codes/gtin";
import { NO_PRICE, scaledPrice } from "@/ledger/money/unitPrice";
import { ONE_UNIT } from "@/ledger/money/units";
import { packPrice } from "@/ledger/products/packSizes";
import { refuse } from "@/ledger/refusal";
import { fold } from "@/ledger/text/search";
import { USUAL_PACKS } from "@/shared/business/stock";
import { Button, Chip, ChipBar, Inline } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { FormSheet, PriceField, QuantityField, TextField, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { ScanButton } from "@/shared/scanner";
import { CODE_INPUT, EDITED, packSchema, type TypedPack } from "../validation";
import type { PackedProduct } from "./PackRow";

interface PackSheetProps {
  /** Undefined for a new one. */
  pack: TypedPack | undefined;
  others: readonly TypedPack[];
  product: PackedProduct;
  /** Null removes it. */
  onSave: (pack: TypedPack | null) => void;
  onClose: () => void;
}

export function PackSheet({ pack, others, product, onSave, onClose }: PackSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency, pricesIncludeVat } = useShop();
  const { usesVat } = useTrade();
  const form = useAppForm(packSchema, {
    name: "",
    size: null,
    purchasePrice: null,
    salePrice: null,
    ...pack,
    barcode: pack?.barcode ?? "",
  });
  const typed = useWatch({ control: form.control });
  const isTaken = (name: string): boolean => others.some((other) => fold(other.name) === fold(name));
  const usual = USUAL_PACKS.map((each) => t(`stock.packs.${each}.name`)).filter((name) => !isTaken(name));

  /** What one unit comes to at a typed price, or else the price that applies without one. */
  function hintOf(which: "purchasePrice" | "salePrice"): string | undefined {
    const { size, [which]: price } = typed;
    if (!size || size < 0) return undefined;
    if (price)
      return t("lines.each", { price: format.money(scaledPrice(price, ONE_UNIT, size), baseCurrency) });
    const byUnits = packPrice(product, { size, purchasePrice: null, salePrice: null }, which);
    return byUnits === NO_PRICE
      ? undefined
      : t("products.packs.ifEmpty", { price: format.money(byUnits, baseCurrency) });
  }

  function save(values: z.output<typeof packSchema>): void {
    if (isTaken(values.name)) refuse("nameTaken", { field: "name", name: values.name });
    onSave({ ...values, id: pack?.id });
  }

  return (
    <FormSheet
      form={form}
      title={t(pack ? "products.packs.edit" : "products.packs.add")}
      saveLabel={t("common.done")}
      onSave={save}
      onClose={onClose}
      beside={pack && <Button variant="danger" label={t("common.remove")} onPress={() => onSave(null)} />}
    >
      <View>
        <Inline>
          <TextField form={form} name="name" label={t("products.packs.name")} />
          <QuantityField form={form} name="size" label={t("products.packs.size")} unit={product.unit} />
        </Inline>
        <ChipBar>
          {usual.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === typed.name}
              onPress={() => {
                form.setValue("name", name, EDITED);
                form.setFocus("size");
              }}
            />
          ))}
        </ChipBar>
      </View>
      <Inline>
        <PriceField
          form={form}
          name="salePrice"
          label={t(pricesIncludeVat && usesVat ? "lines.priceWithVat" : "pickers.salePrice")}
          hint={hintOf("salePrice")}
          currency={baseCurrency}
        />
        <PriceField
          form={form}
          name="purchasePrice"
          label={t("products.purchasePrice")}
          hint={hintOf("purchasePrice")}
          currency={baseCurrency}
        />
      </Inline>
      <TextField
        form={form}
        name="barcode"
        label={t("products.barcode")}
        {...CODE_INPUT}
        trailing={<ScanButton onCode={(code) => form.setValue("barcode", barcodeOf(code), EDITED)} />}
      />
    </FormSheet>
  );
}
