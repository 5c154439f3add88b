import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, toneColors, useTheme } from "@/shared/theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const LOOKS = {
  info: { tone: "accent", icon: "information-outline" },
  success: { tone: "success", icon: "check-circle-outline" },
  warning: { tone: "warning", icon: "alert-outline" },
  error: { tone: "danger", icon: "alert-circle-outline" },
} as const;

interface BannerProps {
  kind?: keyof typeof LOOKS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ kind = "info", title, message, action }: BannerProps): ReactElement {
  const { tone, icon } = LOOKS[kind];
  const { tile } = toneColors(useTheme().colors, tone);
  useAnnouncement(kind === "error" ? message : undefined);
  return (
    <View
      role={kind === "error" ? "alert" : undefined}
      aria-live={kind === "error" ? undefined : "polite"}
      style={[styles.banner, { backgroundColor: tile }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text style={styles.message}>{message}</Text>
        {action && <Button compact variant="plain" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
  },
  texts: { flex: 1, alignSelf: "center", gap: 2 },
  message: { fontSize: 14 },
  action: { alignSelf: "flex-start", marginStart: -space.md, marginBottom: -space.md },
});
