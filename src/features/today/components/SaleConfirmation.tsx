import { router, useFocusEffect } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { Icon, IconButton, Text, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { makeStyles, radius, shadow, space } from "@/shared/theme";
import { setLastSale, type SavedSale } from "@/store/lastSale";

const forget = (): void => setLastSale(null);
const forgetOnLeaving = (): (() => void) => forget;

/** Stays until the owner moves on, since the change may still have to be counted out. */
export function SaleConfirmation({ sale }: { sale: SavedSale }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { id, number, total, currency, change, credit } = sale;
  const title = t("today.saleSaved", { amount: format.money(total, currency) });
  useFocusEffect(forgetOnLeaving);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View role="status" style={styles.card}>
      <Touchable style={styles.main} onPress={() => router.navigate(`/documents/${id}`)}>
        <Icon name="check-circle" size={32} color="success" />
        <View style={styles.texts}>
          <Text variant="row">{title}</Text>
          {change > 0 && (
            <Text variant="figure" color="success">
              {t("sale.changeOf", { amount: format.money(change, currency) })}
            </Text>
          )}
          {credit && (
            <Text variant="meta" color="secondary" numberOfLines={2}>
              {t("today.onCredit", { name: credit.name, amount: format.money(credit.amount, currency) })}
            </Text>
          )}
          <Text variant="label" color="accent">
            {t("today.openInvoice", { number: format.code(number) })}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t("shell.dismiss")} onPress={forget} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingStart: space.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
}));
