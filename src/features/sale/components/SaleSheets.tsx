import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Product } from "@/ledger/products/model";
import { PickerSheet } from "@/shared/components";
import { FreeLineSheet } from "@/shared/business/lines";
import { AccountSheet, ContactSheet, NewProductSheet, ProductSheet } from "@/shared/business/pickers";
import type { Checkout } from "../hooks/useCheckout";
import type { Sale, SaleSheet } from "../hooks/useSale";
import { DateSheet } from "./DateSheet";
import { PaymentSheet } from "./PaymentSheet";

interface SaleSheetsProps {
  sheet: SaleSheet | null;
  open: (sheet: null) => void;
  sale: Sale;
  checkout: Checkout;
  onAdd: (product: Product) => void;
}

export function SaleSheets({ sheet, open, sale, checkout, onAdd }: SaleSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const { set, customer } = sale;
  const shown = { visible: true, onClose: () => open(null) };
  switch (sheet) {
    case null:
      return null;
    case "products":
      return <ProductSheet {...shown} title={t("shell.tabs.products")} onPick={onAdd} />;
    case "newProduct":
      return <NewProductSheet onClose={shown.onClose} onAdded={onAdd} />;
    case "amount":
      return (
        <FreeLineSheet
          title={t("sale.amountTitle")}
          description={t("sale.amountDescription")}
          pricing={sale.priced.pricing}
          onChange={sale.changeLines}
          onClose={shown.onClose}
        />
      );
    case "customer":
      return (
        <ContactSheet
          {...shown}
          title={t("common.customer")}
          side="sale"
          onPick={({ id }) => set({ contactId: id })}
          none={
            customer
              ? { label: t("sale.walkIn"), onPress: () => set({ contactId: null, method: "cash" }) }
              : undefined
          }
        />
      );
    case "account":
      return (
        <AccountSheet
          {...shown}
          title={t("common.account")}
          currency={sale.currency}
          value={sale.cart.accountId}
          onPick={({ id }) => set({ accountId: id })}
        />
      );
    case "warehouse":
      return (
        <PickerSheet
          {...shown}
          title={t("common.warehouse")}
          options={sale.warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={sale.warehouse?.id}
          onSelect={(warehouseId) => set({ warehouseId })}
        />
      );
    case "date":
      return <DateSheet date={sale.cart.date} onChange={(date) => set({ date })} onClose={shown.onClose} />;
    case "payment":
      return <PaymentSheet sale={sale} checkout={checkout} onClose={shown.onClose} />;
  }
}
