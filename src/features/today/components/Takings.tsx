import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Takings } from "@/ledger/today/queries";
import { Amount, Card, FittedText, Icon, Summary, Text, Touchable } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { makeStyles, space } from "@/shared/theme";
import { baseFirst } from "../baseFirst";

/** What was sold and received today, in one currency. No figure is shown until `takings` is read. */
export function TakingsHero({ takings }: { takings: readonly Takings[] | undefined }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const [main = { currency: baseCurrency, sold: 0, saleCount: 0, received: 0 }] = baseFirst(
    takings ?? [],
    baseCurrency,
  );

  const column = (figure: "sold" | "received", caption: string): ReactElement => (
    <View testID={figure} style={styles.column}>
      <Text variant="caption" color="onGradient" align="center">
        {caption}
      </Text>
      <FittedText variant="title" color="onGradient">
        {takings ? format.money(main[figure], main.currency) : "–"}
      </FittedText>
    </View>
  );

  return (
    <Touchable
      accessibilityHint={t("sale.day.open")}
      onPress={() => router.navigate("/sale/day")}
      style={styles.columns}
    >
      {column("sold", main.saleCount > 0 ? t("today.sales", { count: main.saleCount }) : t("today.sold"))}
      <View style={styles.divider} />
      {column("received", t("today.received"))}
      <Icon name="chevron-right" color="onGradient" />
    </Touchable>
  );
}

/** The currencies that the header leaves out, since it does not scroll. */
export function OtherTakings({ takings }: { takings: readonly Takings[] }): ReactElement | null {
  const { t } = useTranslation();
  const others = baseFirst(takings, useShop().baseCurrency).slice(1);
  if (others.length === 0) return null;
  const amounts = (figure: "sold" | "received"): ReactElement[] =>
    others.map((each) => <Amount key={each.currency} value={each[figure]} currency={each.currency} />);
  return (
    <Card testID="other-takings">
      <Text variant="label">{t("today.otherCurrencies")}</Text>
      <Summary
        figures={[
          { caption: t("today.sold"), value: amounts("sold") },
          { caption: t("today.received"), value: amounts("received") },
        ]}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flexDirection: "row", alignItems: "center", gap: space.sm, marginEnd: -space.sm },
  column: { flex: 1, alignItems: "center" },
  divider: { width: 1, alignSelf: "stretch", backgroundColor: colors.glass },
}));
