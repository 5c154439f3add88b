import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/shared/components";
import type { Sale } from "./useSale";

/** A sale opened from a contact is for that contact. A cart that waits for someone else changes hands only if asked. */
export function useLinkedCustomer({ cart, set }: Sale): void {
  const { t } = useTranslation();
  const contactId = Number(useLocalSearchParams<{ contactId?: string }>().contactId);

  const take = useEffectEvent(async () => {
    router.setParams({ contactId: undefined });
    const isFree = cart.lines.length === 0 || cart.contactId === contactId;
    const question = {
      title: t("sale.waiting.title"),
      message: t("sale.waiting.message"),
      confirmLabel: t("sale.waiting.use"),
      cancelLabel: t("sale.waiting.keep"),
    };
    if (isFree || (await confirm(question))) set({ contactId });
  });

  useEffect(() => {
    if (Number.isSafeInteger(contactId)) void take();
  }, [contactId]);
}
