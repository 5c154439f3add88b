import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { Text, Touchable } from "../components";
import { useFormat } from "../format/useFormat";
import { makeStyles, radius, size, space } from "../theme";
import type { ReadoutProps } from "./readoutProps";

/** No text field, so the phone's keyboard stays down. A tap puts it away if another field has raised it. */
export function Readout({ label, text, invalid, after }: ReadoutProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      aria-live="polite"
      onPress={() => Keyboard.dismiss()}
      style={[styles.frame, invalid && styles.invalid]}
    >
      <Text
        variant="title"
        color={text ? "text" : "muted"}
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.text}
      >
        {format.code(text || "0")}
      </Text>
      {after}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
