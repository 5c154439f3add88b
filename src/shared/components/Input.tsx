import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { Platform, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { makeStyles, radius, size, space, useTheme } from "@/shared/theme";
import { useTextFlow } from "../i18n";
import { useAutoFocus } from "../keyboard/useAutoFocus";
import { noteOutsideTap } from "./secondTap";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** Shown inside the frame, before and after the text: an icon, a currency, a button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** Give it an `aria-label`: a phone does not tie the label of a `Field` to its input. */
export function Input({
  ref,
  invalid,
  leading,
  trailing,
  frameStyle,
  style,
  selectTextOnFocus,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const textFlow = useTextFlow();
  const [focused, setFocused] = useState(false);
  const field = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => field.current, []);
  const autoFocus = useAutoFocus(field, rest.autoFocus);
  return (
    <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid, frameStyle]}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...rest}
        ref={field}
        autoFocus={autoFocus}
        // Android would select at the field's next layout and a browser on a timer, either perhaps after the first key.
        selectTextOnFocus={selectTextOnFocus && Platform.OS === "ios"}
        onFocus={(event) => {
          setFocused(true);
          if (selectTextOnFocus && Platform.OS === "web")
            (event.target as unknown as HTMLInputElement).select();
          // iOS selects only when told to focus: not after `autoFocus`, nor when its own tap comes first.
          else if (selectTextOnFocus) field.current?.setSelection(0, rest.value?.length ?? 0);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
        onSubmitEditing={(event) => {
          // The keyboard's Done key lies where Save is once the keyboard has gone.
          if (Platform.OS !== "web") noteOutsideTap();
          rest.onSubmitEditing?.(event);
        }}
        // Unlike Text, a TextInput is not mirrored by the layout.
        style={[
          styles.text,
          styles[textFlow],
          textFlow === "rtl" && !rest.value && styles.emptyRightToLeft,
          rest.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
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
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  ltr: { textAlign: "left" },
  rtl: { textAlign: "right" },
  // Typed text takes its own direction, but a placeholder would be left to right.
  emptyRightToLeft: { writingDirection: "rtl" },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
}));
