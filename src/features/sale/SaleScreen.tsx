import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { counterFor } from "@/ledger/till/counter";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useWorkStore } from "@/shared/data/useKeptWork";
import { CART } from "@/store/cart";
import { TillScreen } from "./components/TillScreen";
import type { Stage } from "./till";

export function SaleScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useWorkStore(CART);
  const ready = useStore(store, (state) => state.ready);
  const contactId = useStore(store, ({ content }) => content.contactId);
  const [stage, setStage] = useState<Stage>("selling");
  // A saved sale would have the till read again as it closes, ahead of Today.
  const read = useLedgerQuery(counterFor, contactId, { enabled: ready && stage !== "saving" });
  if (read.data) return <TillScreen {...{ store, stage, setStage }} counter={read.data} />;
  return (
    <LoadingScreen
      title={t("sale.title")}
      icon="cart-outline"
      query={{ data: undefined, error: read.error, refetch: read.refetch }}
    />
  );
}
