import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { contactById } from "@/ledger/contacts/search";
import { ONE_UNIT } from "@/ledger/money/units";
import { Button } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { LineForm } from "./LineForm";
import { withChange, withLine, type ChangeLines } from "./model";
import type { PricedLine, LineSetting } from "./preview";

interface SheetOfLines {
  pricing: LineSetting;
  onChange: ChangeLines;
  onClose: () => void;
}

export function LineSheet(
  props: SheetOfLines & { row: PricedLine; focus?: "qty"; onRemove: () => void },
): ReactElement {
  const { row, focus, pricing, onChange, onRemove, onClose } = props;
  const { t } = useTranslation();
  const { key, description, qty } = row.line;
  return (
    <LineForm
      title={t("lines.edit")}
      saveLabel={t("common.done")}
      pricing={pricing}
      unit={row.unit}
      focus={focus ?? (row.unitPrice === null ? "unitPrice" : undefined)}
      start={{ description, qty, discount: row.discount, unitPrice: row.unitPrice, vatRate: row.vatRate }}
      beside={<Button variant="danger" label={t("common.remove")} onPress={onRemove} />}
      onClose={onClose}
      onSave={({ unitPrice, vatRate, discount, ...terms }) => {
        // What was left as it stood goes on following the product and the contact.
        const repriced = unitPrice !== row.unitPrice;
        const typed = {
          ...(repriced && { own: { price: unitPrice, currency: pricing.currency } }),
          ...(vatRate !== row.vatRate && { vatRate }),
          ...((repriced || discount !== row.discount) && { discount }),
        };
        onChange((lines) => withChange(lines, key, () => ({ ...terms, ...typed })));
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
}: FreeLineSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { defaultVat } = useShop();
  const { data: contact } = useLedgerQuery(contactById, pricing.contactId ?? 0, { keepPrevious: false });
  if (contact === undefined) return null;
  const usualVat = contact?.noVat ? 0 : defaultVat;
  return (
    <LineForm
      title={title}
      saveLabel={t("common.add")}
      pricing={pricing}
      focus={description ? "unitPrice" : "description"}
      start={{ description, qty: ONE_UNIT, discount: 0, unitPrice: null, vatRate: usualVat }}
      onClose={onClose}
      onSave={({ unitPrice, vatRate, ...terms }) => {
        const own = { price: unitPrice, currency: pricing.currency };
        const typedVat = vatRate === usualVat ? null : vatRate;
        onChange((lines) =>
          withLine(lines, { ...terms, vatRate: typedVat, productId: null, listed: null, own }),
        );
      }}
    />
  );
}
