import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ONE_UNIT } from "@/ledger/money/units";
import { Button } from "@/shared/components";
import { useShop } from "@/shared/data";
import { LineForm } from "./LineForm";
import { withChange, withLine, type ChangeLines } from "./model";
import type { PricedLine, Pricing } from "./pricing";

interface SheetOfLines {
  pricing: Pricing;
  onChange: ChangeLines;
  onClose: () => void;
}

export function LineSheet(
  props: SheetOfLines & { row: PricedLine; focus?: "qty"; onRemove: () => void },
): ReactElement {
  const { row, focus, pricing, onChange, onRemove, onClose } = props;
  const { t } = useTranslation();
  const { key, description, qty, discount } = row.line;
  return (
    <LineForm
      title={t("lines.edit")}
      saveLabel={t("common.done")}
      pricing={pricing}
      unit={row.unit}
      focus={focus ?? (row.unitPrice === null ? "unitPrice" : undefined)}
      start={{ description, qty, discount, unitPrice: row.unitPrice, vatRate: row.vatRate }}
      beside={<Button variant="danger" label={t("common.remove")} onPress={onRemove} />}
      onClose={onClose}
      onSave={({ unitPrice, ...terms }) => {
        const priced = unitPrice !== row.unitPrice || terms.vatRate !== row.vatRate;
        const own = { price: unitPrice, currency: pricing.currency };
        onChange((lines) => withChange(lines, key, () => (priced ? { ...terms, own } : terms)));
      }}
    />
  );
}

interface FreeLineSheetProps extends SheetOfLines {
  title: string;
  /** With one, the sheet opens on the price, so an amount alone is enough. */
  description?: string;
}

/** Adds a line that is no product. It is open while mounted. */
export function FreeLineSheet({
  title,
  description = "",
  pricing,
  onChange,
  onClose,
}: FreeLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { defaultVat } = useShop();
  return (
    <LineForm
      title={title}
      saveLabel={t("common.add")}
      pricing={pricing}
      focus={description ? "unitPrice" : "description"}
      start={{ description, qty: ONE_UNIT, discount: 0, unitPrice: null, vatRate: defaultVat }}
      onClose={onClose}
      onSave={({ unitPrice, ...terms }) => {
        const own = { price: unitPrice, currency: pricing.currency };
        onChange((lines) => withLine(lines, { ...terms, productId: null, listed: null, own }));
      }}
    />
  );
}
