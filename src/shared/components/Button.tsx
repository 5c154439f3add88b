import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { makeStyles, radius, size, space, useTheme } from "@/shared/theme";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { Text, type Ink } from "./Text";
import { Touchable } from "./Touchable";

type Variant = "primary" | "secondary" | "plain" | "danger";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  variant?: Variant;
  icon?: IconName;
  /** For a button inside a row or a card. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  /** When the label alone does not say which record it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const INKS: Record<Variant, Ink> = {
  primary: "onGradient",
  secondary: "accent",
  plain: "accent",
  danger: "danger",
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = "primary", icon, compact, busy, disabled, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      repeatable={props.repeatable}
      testID={props.testID}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {variant === "primary" && <Gradient style={StyleSheet.absoluteFill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? "label" : "section"} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  compact: { minHeight: size.target, borderRadius: radius.field },
  primary: { backgroundColor: colors.gradient[1] },
  secondary: { backgroundColor: colors.accentTile },
  plain: {},
  danger: { backgroundColor: colors.dangerTile },
  label: { flexShrink: 1 },
}));
