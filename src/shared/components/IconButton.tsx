import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles, radius } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** `glass` is for the header's gradient. */
  variant?: "plain" | "tinted" | "glass";
  disabled?: boolean;
  repeatable?: boolean;
}

const INKS = { plain: "secondary", tinted: "accent", glass: "onGradient" } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  disabled,
  repeatable,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.disc, styles[variant]]}>
        <Icon name={icon} color={INKS[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { alignItems: "center", justifyContent: "center" },
  disc: { width: 40, height: 40, borderRadius: radius.round, alignItems: "center", justifyContent: "center" },
  plain: {},
  tinted: { backgroundColor: colors.accentTile },
  glass: { backgroundColor: colors.glass },
}));
