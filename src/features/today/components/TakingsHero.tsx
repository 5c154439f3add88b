import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Takings } from "@/ledger/today/queries";
import { Amount, FittedText, Text } from "@/shared/components";
import { useShop } from "@/shared/data";
import { makeStyles, space } from "@/shared/theme";
import { baseFirst } from "../baseFirst";

/** What was sold and received today. `takings` is undefined until it is read, and no figure is shown for it. */
export function TakingsHero({ takings }: { takings: readonly Takings[] | undefined }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const nothing = { currency: baseCurrency, sold: 0, saleCount: 0, received: 0 };
  const shown = takings && (takings.length > 0 ? baseFirst(takings, baseCurrency) : [nothing]);
  const count = takings?.reduce((sum, { saleCount }) => sum + saleCount, 0) ?? 0;

  const column = (figure: "sold" | "received", caption: string): ReactElement => (
    <View accessible role="group" testID={figure} style={styles.column}>
      <Text variant="caption" color="onGradient" align="center">
        {caption}
      </Text>
      {shown?.map((each, at) => (
        <Amount
          key={each.currency}
          variant={at === 0 ? "title" : "row"}
          color="onGradient"
          value={each[figure]}
          currency={each.currency}
        />
      )) ?? (
        <FittedText variant="title" color="onGradient">
          –
        </FittedText>
      )}
    </View>
  );

  return (
    <View style={styles.columns}>
      {column("sold", count > 0 ? t("today.sales", { count }) : t("today.sold"))}
      <View style={styles.divider} />
      {column("received", t("today.received"))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flexDirection: "row", gap: space.md },
  column: { flex: 1, alignItems: "center" },
  divider: { width: 1, backgroundColor: colors.glass },
}));
