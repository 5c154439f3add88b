import type { TFunction } from "i18next";
import { ONE_UNIT, type Quantity } from "@/ledger/money/units";
import { unitsIn } from "@/ledger/picking/portion";
import type { Pack } from "@/ledger/products/model";
import { asOrdered, inWholePacks } from "@/ledger/products/packSizes";
import type { Format } from "@/shared/format/createFormat";

/** The catalogue has these names in every plural form. Any other name is the owner's, and stays as typed. */
export const USUAL_PACKS = ["carton", "box", "case", "pack", "dozen", "bag", "crate"] as const;

/** A stock figure stays on one line, so with a longer name than this it is given in stock units. */
const LONGEST_PACK_NAME = 16;

const isShort = ({ name }: Pick<Pack, "name">): boolean => name.length <= LONGEST_PACK_NAME;

interface Packaged {
  unit: string | null;
  packs: readonly Pick<Pack, "name" | "size">[];
}

export interface QuantityText {
  /** "12 kg" */
  plain: (qty: Quantity, unit?: string | null) => string;
  /** "+12 kg" */
  signed: (qty: Quantity, unit?: string | null) => string;
  /** "3 cartons", or "3 × Tray" for a name whose plural is not known. */
  packs: (qty: Quantity, name: string) => string;
  /** Stock units as "3 cartons + 7". */
  inPacks: (units: Quantity, product: Packaged) => string;
  /** What is ordered to get that many stock units: "4 cartons". */
  toOrder: (units: Quantity, product: Packaged & { packs: readonly Pack[] }) => string;
}

export function quantityText({ t, format }: { t: TFunction; format: Format }): QuantityText {
  const withUnit = (qty: string, unit?: string | null): string =>
    unit ? t("stock.withUnit", { qty, unit }) : qty;
  const plain: QuantityText["plain"] = (qty, unit) => withUnit(format.qty(qty), unit);

  function packs(qty: Quantity, name: string): string {
    const usual = USUAL_PACKS.find(
      (each) => t(`stock.packs.${each}.name`).toLowerCase() === name.toLowerCase(),
    );
    return usual && qty % ONE_UNIT === 0
      ? t(`stock.packs.${usual}.count`, { count: qty / ONE_UNIT })
      : t("stock.packs.named", { qty: format.qty(qty), name });
  }

  return {
    plain,
    signed: (qty, unit) => withUnit(qty > 0 ? format.code(`+${format.qty(qty)}`) : format.qty(qty), unit),
    packs,
    toOrder(units, product) {
      const { qty, pack } = asOrdered(units, product.packs);
      return pack && isShort(pack) ? packs(qty, pack.name) : plain(unitsIn({ qty, pack }), product.unit);
    },
    inPacks(units, product) {
      const whole = inWholePacks(units, product.packs.filter(isShort));
      if (!whole) return plain(units, product.unit);
      const full = packs(whole.qty, whole.pack.name);
      return whole.loose === 0
        ? full
        : t("stock.packs.andLoose", { packs: full, loose: plain(whole.loose, product.unit) });
    },
  };
}
