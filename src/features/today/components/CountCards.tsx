import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TodayFigures } from "@/ledger/today/queries";
import { Card, FittedText, IconTile, Inline, Text, type IconName } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { AreaContext, space } from "@/shared/theme";

export function CountCards({ figures }: { figures: TodayFigures }): ReactElement {
  const { t } = useTranslation();
  const { lowStock, pendingOrders, hasProducts, hasContacts } = figures;
  return (
    <Inline>
      <AreaContext value="stock">
        <CountCard
          icon="package-variant"
          title={t("today.lowStock")}
          count={lowStock}
          href={hasProducts ? "/products?filter=low" : "/products/new"}
          prompt={hasProducts ? undefined : t("today.addProduct")}
        />
      </AreaContext>
      <AreaContext value="documents">
        <CountCard
          icon="clipboard-clock-outline"
          title={t("today.pendingOrders")}
          count={pendingOrders}
          href={hasContacts ? "/documents?status=pending" : "/contacts/new?type=customer"}
          prompt={hasContacts ? undefined : t("today.addForOrders")}
        />
      </AreaContext>
    </Inline>
  );
}

interface CountCardProps {
  icon: IconName;
  title: string;
  count: number;
  href: Href;
  /** Takes the count's place in an empty book. */
  prompt?: string;
}

function CountCard({ icon, title, count, href, prompt }: CountCardProps): ReactElement {
  const format = useFormat();
  return (
    <Card style={styles.card} onPress={() => router.navigate(href)}>
      <View style={styles.top}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          {!prompt && (
            <FittedText variant="figure" color={count > 0 ? "accent" : "secondary"}>
              {format.count(count)}
            </FittedText>
          )}
          <Text variant="caption">{title}</Text>
        </View>
      </View>
      {!!prompt && (
        <Text variant="label" color="accent">
          {prompt}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, padding: space.md },
  top: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  texts: { flex: 1 },
});
