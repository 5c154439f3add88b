import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, toneColors, useTheme, type Tone } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { inkOf, Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status, in words. */
export function Pill({ label, tone = "neutral", icon }: PillProps): ReactElement {
  const { tile } = toneColors(useTheme().colors, tone);
  return (
    <View style={[styles.pill, { backgroundColor: tile }]}>
      {icon && <Icon name={icon} size={14} color={inkOf(tone)} />}
      <Text variant="caption" color={inkOf(tone)} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
