import type { ReactElement, Ref } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textAlign, typeScale, useTheme, type Tone } from "@/shared/theme";

export type Ink = "text" | "secondary" | "muted" | "accent" | "success" | "warning" | "danger" | "onGradient";

export const inkOf = (tone: Tone): Ink => (tone === "neutral" ? "secondary" : tone);

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof typeScale;
  /** Meta text and captions are muted unless told otherwise. */
  color?: Ink;
  align?: keyof typeof textAlign;
}

export function Text({ variant = "body", color, align = "start", style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? (variant === "meta" || variant === "caption" ? "muted" : "text");
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[typeScale[variant], { color: colors[ink], textAlign: textAlign[align] }, style]}
    />
  );
}
