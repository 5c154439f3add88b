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
  const { data, error, refetch } = useLedgerQuery(counterFor, contactId, { enabled: stage !== "saving" });
  // The first read is a walk-in's, since it does not wait for the cart. A kept cart may have a customer.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && ready && data?.askedFor === contactId) setOpen(true);

  if (isOpen && data) return <TillScreen {...{ store, stage, setStage }} counter={data} />;
  return (
    <LoadingScreen title={t("sale.title")} icon="cart-outline" query={{ data: undefined, error, refetch }} />
  );
}
