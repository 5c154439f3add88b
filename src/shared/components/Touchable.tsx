import { useLayoutEffect, type ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { size } from "@/shared/theme";
import { noteChange, noteFingerDown, takesTap } from "./secondTap";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, however quick: for a tile, a stepper or a key. Other controls ignore a double tap's second. */
  repeatable?: boolean;
}

/** The base of every control: a button by default, 48 large at the least, dimmed while pressed. */
export function Touchable({ style, disabled, repeatable, onPress, ...rest }: TouchableProps): ReactElement {
  const label = rest["aria-label"];
  useLayoutEffect(() => {
    noteChange();
    return noteChange;
  }, [label]);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      onStartShouldSetResponderCapture={noteFingerDown}
      onPress={(event) => takesTap(event, repeatable) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
