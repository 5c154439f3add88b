import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useTheme } from "@/shared/theme";

interface GradientProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The area's diagonal gradient. */
export function Gradient({ style, children }: GradientProps): ReactElement {
  const { gradient } = useTheme().colors;
  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}
