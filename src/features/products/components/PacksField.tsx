import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NO_PRICE, scaledPrice, type UnitPrice } from "@/ledger/money/unitPrice";
import { ONE_UNIT } from "@/ledger/money/units";
import { MOST_PACKS } from "@/ledger/products/packs";
import { Button, Field, Rows } from "@/shared/components";
import { useField, type AppForm } from "@/shared/form";
import type { ProductValues, TypedPack, ValidProduct } from "../validation";
import { PackRow } from "./PackRow";
import { PackSheet } from "./PackSheet";

const unitCostOf = (pack: TypedPack | undefined): UnitPrice | null =>
  pack?.purchasePrice ? scaledPrice(pack.purchasePrice, ONE_UNIT, pack.size) : null;

/** The cartons, cases and other packs that a product is also bought or sold in. */
export function PacksField({ form }: { form: AppForm<ProductValues, ValidProduct> }): ReactElement {
  const { t } = useTranslation();
  const { value: packs, onChange, error } = useField<ProductValues, TypedPack[]>({ form, name: "packs" });
  const [unit, purchasePrice, salePrice] = useWatch({
    control: form.control,
    name: ["unit", "purchasePrice", "salePrice"],
  });
  const product = { unit, purchasePrice: purchasePrice ?? NO_PRICE, salePrice: salePrice ?? NO_PRICE };
  // Which pack is open. One past the last is a new one.
  const [open, setOpen] = useState<number | null>(null);

  function put(at: number, pack: TypedPack | null): void {
    const cost = unitCostOf(pack ?? undefined);
    // What a carton costs says what a piece costs, unless the owner has typed something else.
    if (cost !== null && (purchasePrice === null || purchasePrice === unitCostOf(packs[at])))
      form.setValue("purchasePrice", cost, { shouldDirty: true, shouldValidate: true });
    onChange([...packs.slice(0, at), ...(pack ? [pack] : []), ...packs.slice(at + 1)]);
    setOpen(null);
  }

  return (
    <Field label={packs.length > 0 ? t("products.packs.title") : ""} error={error}>
      {packs.length > 0 && (
        <Rows>
          {packs.map((pack, at) => (
            <PackRow key={pack.name} {...{ pack, product }} onPress={() => setOpen(at)} />
          ))}
        </Rows>
      )}
      {packs.length < MOST_PACKS && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t("products.packs.add")}
          onPress={() => setOpen(packs.length)}
        />
      )}
      {open !== null && (
        <PackSheet
          pack={packs[open]}
          others={packs.filter((_, at) => at !== open)}
          product={product}
          onSave={(pack) => put(open, pack)}
          onClose={() => setOpen(null)}
        />
      )}
    </Field>
  );
}
