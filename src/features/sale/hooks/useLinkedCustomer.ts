import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { choose } from "@/shared/components";
import type { Till } from "../till";
import type { Holding } from "./useHolding";

/** A sale opened from a contact is for that contact. A cart that waits for someone else changes hands only if asked. */
export function useLinkedCustomer({ store, set }: Till, hold: Holding["hold"]): void {
  const { t } = useTranslation();
  const contactId = Number(useLocalSearchParams<{ contactId?: string }>().contactId);

  const take = useEffectEvent(async () => {
    router.setParams({ contactId: undefined });
    const cart = store.getState().content;
    if (cart.lines.length === 0 || cart.contactId === contactId) return set({ contactId });
    const answer = await choose({
      title: t("sale.waiting.title"),
      message: t("sale.waiting.message"),
      cancelLabel: t("sale.waiting.keep"),
      options: (["hold", "use"] as const).map((value) => ({ value, label: t(`sale.waiting.${value}`) })),
    });
    if (answer === "use") set({ contactId });
    if (answer === "hold") hold(contactId);
  });

  useEffect(() => {
    if (Number.isSafeInteger(contactId)) void take();
  }, [contactId]);
}
