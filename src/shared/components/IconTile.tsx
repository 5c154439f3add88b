import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toneColors, useTheme, type Tone } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { inkOf } from "./Text";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "accent", size = 36 }: IconTileProps): ReactElement {
  const { tile } = toneColors(useTheme().colors, tone);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tile }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={inkOf(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
