import type { ReactElement, Ref } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { makeStyles, textAlign, typeScale, type Tone } from "@/shared/theme";
import { hasMixedParts, Parts } from "./Parts";

const INKS = ["text", "secondary", "muted", "accent", "success", "warning", "danger", "onGradient"] as const;

export type Ink = (typeof INKS)[number];

export const inkOf = (tone: Tone): Ink => (tone === "neutral" ? "secondary" : tone);

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof typeScale;
  /** Meta text and captions are muted unless told otherwise. */
  color?: Ink;
  align?: keyof typeof textAlign;
}

export function Text(props: TextProps): ReactElement {
  const { variant = "body", color, align = "start", style, children, ...rest } = props;
  const inks = useInks();
  const ink = color ?? (variant === "meta" || variant === "caption" ? "muted" : "text");
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[variants[variant], inks[ink], alignments[align], style]}
    >
      {hasMixedParts(children) ? <Parts text={children} /> : children}
    </NativeText>
  );
}

// Every row of every list holds several texts, so their styles are made once.
const variants = StyleSheet.create(typeScale);

const alignments = StyleSheet.create({
  start: { textAlign: textAlign.start },
  center: { textAlign: textAlign.center },
  end: { textAlign: textAlign.end },
});

export const useInks = makeStyles(
  ({ colors }) =>
    Object.fromEntries(INKS.map((ink) => [ink, { color: colors[ink] }])) as Record<Ink, TextStyle>,
);
