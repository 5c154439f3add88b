import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usualVatRate } from "@/ledger/documents/pricing";
import { priceOf } from "@/ledger/money/unitPrice";
import { ONE_UNIT } from "@/ledger/money/units";
import { BillSheet } from "@/shared/business/lines";
import { withLine } from "@/shared/business/lines/model";
import { AccountSheet, ContactSheet, NewProductSheet, type ProductChoice } from "@/shared/business/pickers";
import { PickerSheet, Rows, Sheet } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { AmountSheet } from "@/shared/keypad";
import type { Holding } from "../hooks/useHolding";
import { useSale } from "../hooks/useSale";
import { paidInto } from "../settlement";
import type { Till, TillSheet } from "../till";
import { DateSheet } from "./DateSheet";
import { HeldBaskets } from "./HeldBaskets";
import { MeasureSheet } from "./MeasureSheet";
import { SplitSheet } from "./SplitSheet";
import { TenderedSheet } from "./TenderedSheet";

interface SaleSheetProps {
  sheet: TillSheet;
  till: Till;
  holding: Holding;
  onPick: ProductChoice["onPick"];
  onWarehouse: (id: number) => void;
}

/** The one sheet that is open. */
export function SaleSheet({ sheet, till, holding, onPick, onWarehouse }: SaleSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, priced, currency, account } = useSale();
  const { store, counter, terms, warehouse, set, open } = till;
  // What a sheet has saved may have opened the next.
  const onClose = (): void => open((shown) => (shown === sheet ? null : shown));
  const shown = { visible: true, onClose };
  const vatHint = (rate: number): string | undefined =>
    rate > 0 && !terms.pricesIncludeVat ? t("sale.vatAdded", { rate: format.percent(rate) }) : undefined;

  switch (sheet.is) {
    case "newProduct":
      return <NewProductSheet onClose={onClose} onAdded={(product) => onPick(product, {}, false)} />;
    case "amount":
      return (
        <AmountSheet
          title={t("sale.otherItem")}
          currency={currency}
          saveLabel={t("common.add")}
          hint={() => vatHint(usualVatRate(null, terms))}
          onClose={onClose}
          onSave={(amount) =>
            set({
              lines: withLine(store.getState().content.lines, {
                ...{ productId: null, description: t("sale.otherItem"), qty: ONE_UNIT },
                ...{ discount: null, vatRate: null, listed: null, own: { price: priceOf(amount), currency } },
              }),
            })
          }
        />
      );
    case "price": {
      const { product, portion } = sheet;
      const unit = portion.pack?.name ?? product.unit;
      return (
        <AmountSheet
          key={product.id}
          takesZero
          title={t(unit ? "sale.pricePer" : "sale.priceOf", { name: product.name, unit })}
          currency={currency}
          saveLabel={t("common.add")}
          hint={() => vatHint(usualVatRate(product, terms))}
          onClose={onClose}
          onSave={(amount) =>
            onPick(product, { ...portion, own: { price: priceOf(amount), currency } }, false)
          }
        />
      );
    }
    case "measure":
      return (
        <MeasureSheet
          key={sheet.product.id}
          {...sheet}
          terms={terms}
          hint={vatHint(usualVatRate(sheet.product, terms))}
          onClose={onClose}
          onMeasured={(portion) => onPick(sheet.product, portion, false)}
        />
      );
    case "bill":
      return (
        <BillSheet
          priced={priced}
          onClose={onClose}
          onChange={(bill) => set({ bill: { ...bill, roundTo: undefined } })}
        />
      );
    case "tendered":
      return <TenderedSheet till={till} onClose={onClose} />;
    case "split":
      return <SplitSheet till={till} onClose={onClose} />;
    case "held":
      return (
        <Sheet {...shown} title={t("sale.held.count", { count: holding.held.length })}>
          <Rows>
            <HeldBaskets holding={holding} onResumed={onClose} />
          </Rows>
        </Sheet>
      );
    case "customer":
      return (
        <ContactSheet
          {...shown}
          title={t("common.customer")}
          side="sale"
          onPick={({ id }) => set({ contactId: id })}
          none={
            counter.customer
              ? {
                  label: t("sale.walkIn"),
                  onPress: () =>
                    set({ contactId: null, ...(cart.method === "credit" && { method: "cash" }) }),
                }
              : undefined
          }
        />
      );
    case "account":
      return (
        <AccountSheet
          {...shown}
          title={t("common.account")}
          currency={currency}
          value={account?.id ?? null}
          onPick={({ id }) => set(paidInto(id))}
        />
      );
    case "warehouse":
      return (
        <PickerSheet
          {...shown}
          title={t("sale.warehouseTitle")}
          options={counter.warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={warehouse?.id}
          onSelect={onWarehouse}
        />
      );
    case "date":
      return <DateSheet date={cart.date} onChange={(date) => set({ date })} onClose={onClose} />;
  }
}
