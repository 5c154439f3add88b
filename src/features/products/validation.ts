import { z } from "zod";
import { NO_PRICE, priceOrNull } from "@/ledger/money/unitPrice";
import type { Percent } from "@/ledger/money/units";
import { LONGEST_BARCODE } from "@/ledger/products/barcodes";
import type { Pack, Product } from "@/ledger/products/model";
import { rules } from "@/shared/form";

export const EDITED = { shouldDirty: true, shouldValidate: true };
export const CODE_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

const orZero = (value: number | null): number => value ?? 0;

const optionalPrice = rules
  .price()
  .nullable()
  .transform((price) => price ?? NO_PRICE);

export const packSchema = z.object({
  name: rules.text(),
  size: rules.quantity(),
  purchasePrice: rules.price().nullable(),
  salePrice: rules.price().nullable(),
  barcode: rules.optionalText(LONGEST_BARCODE),
});

/** It has an id once it has been saved. */
export type TypedPack = Omit<Pack, "id"> & { id?: number };

export const productSchema = z.object({
  kind: z.enum(["product", "service"]),
  name: rules.text(),
  sku: rules.optionalText(),
  barcode: rules.optionalText(LONGEST_BARCODE),
  category: rules.optionalText(),
  unit: rules.optionalText(),
  purchasePrice: optionalPrice,
  salePrice: optionalPrice,
  vatRate: rules.percent(),
  minStock: rules.quantity("notNegative").nullable().transform(orZero),
  openingStock: rules.quantity("notNegative").nullable().transform(orZero),
  warehouseId: rules.choice().nullable(),
  packs: z.custom<TypedPack[]>(),
});

/** Packs that were typed before it became a service are left out. */
export const withoutServicePacks = (product: ValidProduct): ValidProduct =>
  product.kind === "service" ? { ...product, packs: [] } : product;

export type ProductValues = z.input<typeof productSchema>;
export type ValidProduct = z.output<typeof productSchema>;

export function valuesOf(product: Partial<Product> & { vatRate: Percent; packs?: Pack[] }): ProductValues {
  return {
    kind: product.kind ?? "product",
    name: product.name ?? "",
    sku: product.sku ?? "",
    barcode: product.barcode ?? "",
    category: product.category ?? "",
    unit: product.unit ?? "",
    purchasePrice: priceOrNull(product.purchasePrice),
    salePrice: priceOrNull(product.salePrice),
    vatRate: product.vatRate,
    minStock: product.minStock || null,
    openingStock: null,
    warehouseId: null,
    packs: product.packs ?? [],
  };
}
