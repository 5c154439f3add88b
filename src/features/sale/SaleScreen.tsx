import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import type { Portion } from "@/ledger/picking/portion";
import type { Product } from "@/ledger/products/model";
import { haptics } from "@/services/haptics";
import { LineList, LineTotals, withProduct } from "@/shared/business/lines";
import { ProductResults, ProductSearchBar } from "@/shared/business/pickers";
import { confirm, Screen, Spinner } from "@/shared/components";
import { useKeptWork } from "@/shared/data";
import type { WorkState } from "@/shared/data/workStore";
import { useFormat } from "@/shared/format/useFormat";
import { useKeyboardIsUp } from "@/shared/keyboard";
import { CART, type Cart } from "@/store/cart";
import { EmptyCart } from "./components/EmptyCart";
import { PaymentPad } from "./components/PaymentPad";
import { SaleSheets } from "./components/SaleSheets";
import { SaleWarnings } from "./components/SaleWarnings";
import { Scanned } from "./components/Scanned";
import { Tiles } from "./components/Tiles";
import { useCheckout } from "./hooks/useCheckout";
import { useLinkedCustomer } from "./hooks/useLinkedCustomer";
import { useSale, type SaleSheet } from "./hooks/useSale";

export function SaleScreen(): ReactElement {
  const { t } = useTranslation();
  const kept = useKeptWork(CART);
  if (kept.ready) return <Till kept={kept} />;
  return (
    <Screen title={t("sale.title")} icon="cart-outline">
      <Spinner />
    </Screen>
  );
}

/** The cart is on top. Every control is in the pad beneath it, where nothing moves between taps. */
function Till({ kept }: { kept: WorkState<Cart> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sale = useSale(kept);
  const [text, setText] = useState("");
  const [sheet, setSheet] = useState<SaleSheet | null>(null);
  const [lastAdded, setLastAdded] = useState<number | null>(null);
  const checkout = useCheckout(sale, kept.token, setSheet);
  const keyboardIsUp = useKeyboardIsUp();
  useLinkedCustomer(sale);

  const { cart, priced, warehouse, warehouses } = sale;
  const hasLines = cart.lines.length > 0;
  const searching = text.trim() !== "";
  const showsPad = !searching && !keyboardIsUp;

  function add(product: Product, portion?: Portion): void {
    haptics.tick();
    sale.changeLines((lines) => withProduct(lines, product, "sale", portion));
    setLastAdded(product.id);
  }

  function addFound(product: Product, portion: Portion): void {
    add(product, portion);
    setText("");
    Keyboard.dismiss();
  }

  async function clear(): Promise<void> {
    const question = { title: t("sale.clearTitle"), confirmLabel: t("sale.clear"), destructive: true };
    if (await confirm(question)) kept.discard();
  }

  return (
    <>
      <Screen
        title={t("sale.title")}
        subtitle={[warehouses.length > 1 && warehouse?.name, cart.date && format.date(cart.date)]
          .filter(Boolean)
          .join(" · ")}
        icon="cart-outline"
        actions={hasLines ? [{ icon: "cart-remove", label: t("sale.clear"), onPress: clear }] : []}
        scroll={false}
        footer={
          <>
            {showsPad && <Tiles sale={sale} onAdd={add} open={setSheet} />}
            <ProductSearchBar
              continuous
              text={text}
              onChangeText={setText}
              onPick={add}
              scanned={<Scanned sale={sale} productId={lastAdded} />}
            />
            {showsPad && <PaymentPad sale={sale} checkout={checkout} open={setSheet} />}
          </>
        }
      >
        {searching ? (
          <ProductResults text={text} onPick={addFound} />
        ) : (
          <>
            <SaleWarnings sale={sale} />
            <LineList
              // A cleared cart takes its Undo with it.
              key={kept.token}
              newestFirst
              priced={priced}
              onChange={sale.changeLines}
              empty={<EmptyCart />}
              footer={hasLines && priced.totals?.vatTotal !== 0 && <LineTotals priced={priced} />}
            />
          </>
        )}
      </Screen>
      {/* A change made while the sale is being saved would be lost. */}
      {checkout.busy && <View style={StyleSheet.absoluteFill} />}
      <SaleSheets sheet={sheet} open={setSheet} sale={sale} checkout={checkout} onAdd={add} />
    </>
  );
}
