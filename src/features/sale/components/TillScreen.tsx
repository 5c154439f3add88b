import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { LineFacts } from "@/ledger/documents/lineFacts";
import { termsFor } from "@/ledger/documents/pricing";
import type { Counter } from "@/ledger/till/counter";
import { DAYS_WAREHOUSE } from "@/ledger/till/settings";
import { haptics } from "@/services/haptics";
import { ProductResults, ProductSearchBar, type ProductChoice } from "@/shared/business/pickers";
import { confirm, Screen } from "@/shared/components";
import { useBook, usePreference, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useKeyboardIsUp } from "@/shared/keyboard";
import { questionAbout } from "../asking";
import { useHolding } from "../hooks/useHolding";
import { useLinkedCustomer } from "../hooks/useLinkedCustomer";
import { SaleContext, useLiveSale } from "../hooks/useSale";
import { useTiles } from "../hooks/useTiles";
import { withPicked, type CartStore, type Stage, type Till, type TillSheet } from "../till";
import { Basket } from "./Basket";
import { Checkout } from "./Checkout";
import { PaymentPad } from "./PaymentPad";
import { SaleSheet } from "./SaleSheet";
import { Scanned } from "./Scanned";
import { Tiles } from "./Tiles";

interface TillScreenProps {
  store: CartStore;
  counter: Counter;
  stage: Stage;
  setStage: Till["setStage"];
}

/** Tiles, the basket beneath them, and how it is paid. None of it moves as the basket fills, and no tap redraws it. */
export function TillScreen({ store, counter, stage, setStage }: TillScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { today } = useBook();
  const keyboardIsUp = useKeyboardIsUp();
  const [text, setText] = useState("");
  const [sheet, open] = useState<TillSheet | null>(null);
  const [expanded, setExpanded] = useState(false);
  const [daysWarehouse, keepWarehouse] = usePreference(DAYS_WAREHOUSE);
  const date = useStore(store, ({ content }) => content.date);
  const chosenId = useStore(store, ({ content }) => content.warehouseId);
  const total = useRef(0);

  const { customer, warehouses } = counter;
  const warehouseId = chosenId ?? (daysWarehouse?.on === today ? daysWarehouse.id : null);
  const warehouse = warehouses.find(({ id }) => id === warehouseId) ?? warehouses[0];
  const terms = termsFor(shop, "sale", customer);
  const set: Till["set"] = (changes) => store.getState().change((cart) => ({ ...cart, ...changes }));
  const till: Till = { store, counter, terms, warehouse, set, open, setStage };
  const tiles = useTiles(counter, stage === "saving");
  const holding = useHolding(till, () => total.current);
  useLinkedCustomer(till, holding.hold);

  const add: ProductChoice["onPick"] = (product, portion, byCode) => {
    const is = questionAbout(product, portion, terms, byCode);
    haptics.tick();
    if (is) open({ is, product, portion });
    else store.getState().change((cart) => withPicked(cart, product, portion));
  };

  async function clear(): Promise<void> {
    const question = { title: t("sale.clearTitle"), confirmLabel: t("sale.clear"), destructive: true };
    if (store.getState().content.lines.length === 0 || (await confirm(question))) store.getState().discard();
  }

  const choice = { contact: { id: customer?.id ?? null, terms }, warehouseId: warehouse?.id };
  const atHand: LineFacts = {
    contact: customer,
    products: Object.fromEntries(
      [...tiles.current, ...counter.tiles.rows].map((product) => [product.id, product]),
    ),
  };
  const searching = text.trim() !== "";
  return (
    <LiveSale {...{ till, atHand }} onTotal={(amount) => (total.current = amount)}>
      <Screen
        title={t("sale.title")}
        subtitle={[warehouses.length > 1 && warehouse?.name, date && format.date(date)]
          .filter(Boolean)
          .join(" · ")}
        icon="cart-outline"
        actions={[{ word: t("common.clear"), label: t("sale.clear"), onPress: clear }]}
        scroll={false}
        toolbar={
          <ProductSearchBar
            {...choice}
            continuous
            text={text}
            onChangeText={setText}
            onPick={add}
            scanned={<Scanned />}
          />
        }
        footer={!searching && !keyboardIsUp && <PaymentPad till={till} busy={stage !== "selling"} />}
      >
        {searching ? (
          <ProductResults
            {...choice}
            text={text}
            onPick={(...picked) => {
              add(...picked);
              setText("");
              Keyboard.dismiss();
            }}
          />
        ) : (
          <>
            {!expanded && <Tiles till={till} choice={tiles} onPick={add} />}
            <Basket {...{ till, holding, expanded, setExpanded }} />
          </>
        )}
      </Screen>
      {holding.busy && <View style={StyleSheet.absoluteFill} />}
      {stage !== "selling" && <Checkout till={till} />}
      {sheet && (
        <SaleSheet
          {...{ sheet, till, holding }}
          onPick={add}
          onWarehouse={(id) => {
            set({ warehouseId: id });
            keepWarehouse({ id, on: today });
          }}
        />
      )}
    </LiveSale>
  );
}

interface LiveSaleProps {
  till: Till;
  atHand: LineFacts;
  onTotal: (total: number) => void;
  children: ReactNode;
}

/** It alone follows the cart. Its children come from above, so only those that take `useSale()` are redrawn. */
function LiveSale({ till, atHand, onTotal, children }: LiveSaleProps): ReactElement {
  const sale = useLiveSale(till, atHand);
  useEffect(() => void onTotal(sale.total), [onTotal, sale.total]);
  return <SaleContext value={sale}>{children}</SaleContext>;
}
