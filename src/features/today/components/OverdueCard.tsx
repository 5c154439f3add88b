import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TodayFigures } from "@/ledger/today/queries";
import { Amount, Card, Icon, IconTile, Text } from "@/shared/components";
import { useShop } from "@/shared/data";
import { AreaContext, space, useIsCramped } from "@/shared/theme";
import { baseFirst } from "../baseFirst";

export function OverdueCard({ figures }: { figures: TodayFigures }): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const cramped = useIsCramped();
  const { receivables, hasContacts } = figures;
  const overdue = baseFirst(receivables, baseCurrency).filter(({ overdueCount }) => overdueCount > 0);
  const count = overdue.reduce((sum, { overdueCount }) => sum + overdueCount, 0);
  const allClear = hasContacts === 1 && count === 0;
  return (
    <AreaContext value="contacts">
      <Card
        testID="overdue"
        style={styles.card}
        onPress={() => router.navigate(hasContacts ? "/collections" : "/contacts/new?type=customer")}
      >
        {!cramped && (
          <IconTile
            size={44}
            icon={allClear ? "check" : "clock-alert-outline"}
            tone={allClear ? "success" : count > 0 ? "danger" : "accent"}
          />
        )}
        <View style={styles.texts}>
          <Text variant="caption">
            {count > 0 ? t("today.overdueDebts", { count }) : t("collections.overdue")}
          </Text>
          {overdue.map(({ currency, overdue: amount }, at) => (
            <Amount
              key={currency}
              variant={at === 0 ? "title" : "row"}
              color="danger"
              value={amount}
              currency={currency}
            />
          ))}
          {allClear && <Text variant="row">{t("today.nobodyLate")}</Text>}
          {!hasContacts && (
            <Text variant="row" color="accent">
              {t("today.addCustomer")}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="muted" />
      </Card>
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.md },
  texts: { flex: 1, gap: 2 },
});
