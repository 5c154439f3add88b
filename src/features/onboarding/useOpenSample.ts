import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "@/shared/components";
import { useSample } from "@/shared/data/useSample";
import { useLanguage } from "@/shared/i18n";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { suggestedBusiness } from "./validation";

export function useOpenSample(): { open: () => void; busy: boolean } {
  const { t } = useTranslation();
  const language = useLanguage();
  const messageOf = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: useSample().open,
    onError: (error) => toast(messageOf(error), { tone: "error" }),
  });

  function open(): void {
    const { country, baseCurrency } = suggestedBusiness();
    mutate({
      country: country ?? "US",
      baseCurrency: baseCurrency ?? "USD",
      language,
      warehouseName: t("onboarding.firstWarehouse"),
      accountName: t("accounts.kinds.cash"),
      packName: t("stock.packs.case.name"),
      listName: t("prices.lists.nameExample"),
      nameOf: (name) => t(`sample.names.${name}`),
    });
  }

  return { open, busy: isPending };
}
