import { router, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text, type IconName } from "@/shared/components";
import { AreaContext, space, type Area } from "@/shared/theme";

interface TileProps {
  area: Area;
  icon: IconName;
  title: string;
  href: Href;
  children: ReactNode;
}

/** Half a line of Today. Its figure has the whole width, which large amounts need. */
export function Tile({ area, icon, title, href, children }: TileProps): ReactElement {
  return (
    <AreaContext value={area}>
      <Card style={styles.card} onPress={() => router.navigate(href)}>
        <View style={styles.heading}>
          <Icon name={icon} size={18} color="accent" />
          <Text variant="caption" style={styles.title}>
            {title}
          </Text>
        </View>
        {children}
      </Card>
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between", gap: space.xs, padding: space.md },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
});
