import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { todayFigures } from "@/ledger/today/queries";
import { LockOffer } from "@/shared/business/safety/LockRows";
import { Button, Inline, QueryView, Screen } from "@/shared/components";
import { useBook, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { AreaContext } from "@/shared/theme";
import { useLastSale } from "@/store/lastSale";
import { BackupPrompt } from "./components/BackupPrompt";
import { CountCards } from "./components/CountCards";
import { OverdueCard } from "./components/OverdueCard";
import { SaleConfirmation } from "./components/SaleConfirmation";
import { OtherTakings, TakingsHero } from "./components/Takings";
import { TrendCard } from "./components/TrendCard";
import { useWaitingLines } from "./useWaitingLines";

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useShop();
  const { today } = useBook();
  const figures = useLedgerQuery(todayFigures);
  return (
    <Screen
      title={t("shell.tabs.today")}
      subtitle={`${name} · ${format.shortDate(today)}`}
      icon="view-dashboard-outline"
      hero={<TakingsHero takings={figures.data?.takings} />}
      footer={<Actions />}
    >
      <QueryView query={figures}>
        {(data) => (
          <>
            <OtherTakings takings={data.takings} />
            <OverdueCard figures={data} />
            <CountCards figures={data} />
            <BackupPrompt />
            <LockOffer figures={data} />
            <TrendCard figures={data} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation();
  const { sale } = useLastSale();
  const { today } = useBook();
  const waiting = useWaitingLines();
  const saleLabel = waiting > 0 ? t("today.continueSale", { count: waiting }) : t("sale.title");
  return (
    <>
      {/* A confirmation forgets its sale when it goes, so the key keeps yesterday's from greeting a new day. */}
      {sale && <SaleConfirmation key={today} sale={sale} />}
      <Inline>
        <AreaContext value="money">
          <Button
            compact
            variant="secondary"
            icon="hand-coin-outline"
            label={t("today.collect")}
            onPress={() => router.navigate("/collect")}
          />
        </AreaContext>
        <AreaContext value="stock">
          <Button
            compact
            variant="secondary"
            icon="package-down"
            label={t("today.stockEntry")}
            onPress={() => router.navigate("/stock/entry")}
          />
        </AreaContext>
      </Inline>
      <Button
        icon={waiting > 0 && !sale ? "cart-arrow-right" : "cart-plus"}
        label={sale ? t("today.nextSale") : saleLabel}
        onPress={() => router.navigate("/sale")}
      />
    </>
  );
}
