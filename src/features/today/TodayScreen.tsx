import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { todayFigures } from "@/ledger/today/queries";
import { ReadyInvoices } from "@/shared/business/repeats";
import { LockOffer } from "@/shared/business/safety/LockRows";
import { Button, Inline, QueryView, Screen } from "@/shared/components";
import { useBook, useLedgerQuery, useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { AreaContext, space } from "@/shared/theme";
import { useLastSale } from "@/store/lastSale";
import { BackupPrompt } from "./components/BackupPrompt";
import { ClockNotice } from "./components/ClockNotice";
import { CloseDayOffer } from "./components/CloseDayOffer";
import { OverdueCard } from "./components/OverdueCard";
import { SaleConfirmation } from "./components/SaleConfirmation";
import { OtherTakings, TakingsHero } from "./components/Takings";
import { Tiles } from "./components/Tiles";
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
            <ClockNotice />
            {data.hasDrawerToCount === 1 && <CloseDayOffer />}
            {data.hasReadyRepeats === 1 && <ReadyInvoices />}
            <OtherTakings takings={data.takings} />
            <OverdueCard figures={data} />
            <Tiles figures={data} />
            <BackupPrompt otherwise={<LockOffer figures={data} />} />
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
  const { keepsStock } = useTrade();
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
            label={t("payments.settleTitle.sale")}
            onPress={() => router.navigate("/collect")}
          />
        </AreaContext>
        {keepsStock ? (
          <AreaContext value="stock">
            <Button
              compact
              variant="secondary"
              icon="package-down"
              label={t("stock.kinds.entry")}
              onPress={() => router.navigate("/stock/entry")}
            />
          </AreaContext>
        ) : (
          <AreaContext value="documents">
            <Button
              compact
              variant="secondary"
              icon="file-document-plus-outline"
              label={t("today.newInvoice")}
              onPress={() => router.navigate("/documents/new?type=invoice&side=sale")}
            />
          </AreaContext>
        )}
      </Inline>
      <View style={styles.last}>
        <Button
          compact
          variant="secondary"
          icon="cash-minus"
          label={t("today.expense")}
          style={styles.expense}
          onPress={() => router.navigate("/accounts/expense")}
        />
        <Button
          icon={waiting > 0 && !sale ? "cart-arrow-right" : "cart-plus"}
          label={sale ? t("today.nextSale") : saleLabel}
          style={styles.sale}
          onPress={() => router.navigate("/sale")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  last: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  expense: { flexGrow: 1, maxWidth: "100%" },
  sale: { flexGrow: 6, flexBasis: 130 },
});
