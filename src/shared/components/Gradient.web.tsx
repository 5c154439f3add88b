import type { ComponentProps, ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { useTheme } from "@/shared/theme";
import type { Gradient as NativeGradient } from "./Gradient";

/** expo-linear-gradient measures itself in a browser, and so draws every header and button twice. */
export function Gradient({
  of = "gradient",
  style,
  children,
}: ComponentProps<typeof NativeGradient>): ReactElement {
  const [start, end] = useTheme().colors[of];
  const background = { backgroundImage: `linear-gradient(to bottom right, ${start}, ${end})` } as ViewStyle;
  return <View style={[style, background]}>{children}</View>;
}
