import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { contactById } from "@/ledger/contacts/search";
import { ONE_UNIT } from "@/ledger/money/units";
import { Button } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { editingOf } from "./editing";
import { LineForm } from "./LineForm";
import { withChange, withLine, type ChangeLines } from "./model";
import type { LineSetting, PricedLine, PricedLines } from "./preview";

interface SheetOfLines {
  onChange: ChangeLines;
  onClose: () => void;
}

interface LineSheetProps extends SheetOfLines {
  row: PricedLine;
  priced: Pick<PricedLines, "pricing" | "terms">;
  focus?: "qty";
  onRemove?: () => void;
}

/** Edits one line. It is open while mounted. */
export function LineSheet({ row, priced, focus, onChange, onRemove, onClose }: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { changesOf, ...editing } = editingOf(row, priced.terms);
  return (
    <LineForm
      {...editing}
      title={row.line.productId === null ? t("lines.edit") : row.line.description}
      saveLabel={t("common.done")}
      pricing={priced.pricing}
      focus={focus ?? (row.unitPrice === null ? "unitPrice" : undefined)}
      beside={onRemove && <Button variant="danger" label={t("common.remove")} onPress={onRemove} />}
      onClose={onClose}
      onSave={(saved) => onChange((lines) => withChange(lines, row.line.key, () => changesOf(saved)))}
    />
  );
}

interface FreeLineSheetProps extends SheetOfLines {
  title: string;
  pricing: LineSetting;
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
  const blank = { unit: "", measure: 0, qty: ONE_UNIT, discount: 0, unitPrice: null, total: null };
  return (
    <LineForm
      title={title}
      saveLabel={t("common.add")}
      pricing={pricing}
      measures={[]}
      focus={description ? "unitPrice" : "description"}
      start={{ ...blank, description, vatRate: usualVat }}
      onClose={onClose}
      onSave={({ description: typed, unit, qty, unitPrice, discount, vatRate }) =>
        onChange((lines) =>
          withLine(lines, {
            ...{ productId: null, description: typed, unit: unit ?? undefined, qty, discount, listed: null },
            own: { price: unitPrice, currency: pricing.currency },
            vatRate: vatRate === usualVat ? null : vatRate,
          }),
        )
      }
    />
  );
}
