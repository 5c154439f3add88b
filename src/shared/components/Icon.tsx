import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/shared/theme";
import { useTextFlow } from "../i18n";
import type { Ink } from "./Text";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

const POINTS_SIDEWAYS = /(^|-)(left|right|send|undo|redo)($|-)/;

/** Decoration: the control or text beside it carries the meaning. Arrows are mirrored right to left. */
export function Icon({ name, size = 22, color = "secondary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  const textFlow = useTextFlow();
  const mirrored = POINTS_SIDEWAYS.test(name) && textFlow === "rtl";
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
