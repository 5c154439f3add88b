import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconTile, Text } from "@/shared/components";
import { space } from "@/shared/theme";

const ROOMY_HEIGHT = 740;

/** Shorter than the usual empty state, since the pad leaves little room on a small phone. */
export function EmptyCart(): ReactElement {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <View style={[styles.empty, roomy && styles.roomy]}>
      <IconTile icon="cart-outline" size={roomy ? 64 : 48} />
      <Text variant="section" align="center">
        {t("sale.empty")}
      </Text>
      <Text color="secondary" align="center">
        {t("sale.emptyHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.sm },
  roomy: { paddingTop: 2 * space.xxl },
});
