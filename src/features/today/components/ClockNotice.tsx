import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { clockDoubt } from "@/ledger/today/clock";
import { Banner } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

export function ClockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const shop = useShop();
  const doubt = clockDoubt(shop, today);
  if (!doubt) return null;
  return (
    <Banner
      kind="warning"
      title={t("today.clock.question", { date: format.date(today) })}
      message={t(`today.clock.${doubt}`, { date: format.date(shop.lastRecordOn ?? today) })}
      action={
        doubt === "recordsAhead"
          ? { label: t("today.clock.title"), onPress: () => router.navigate("/mend-dates") }
          : undefined
      }
    />
  );
}
