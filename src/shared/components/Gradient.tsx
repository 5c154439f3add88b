import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useTheme } from "@/shared/theme";

interface GradientProps {
  /** A header may have another than buttons do. */
  of?: "gradient" | "header";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The area's diagonal gradient. */
export function Gradient({ of = "gradient", style, children }: GradientProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors[of]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}
