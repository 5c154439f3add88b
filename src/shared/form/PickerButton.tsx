import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "../components/Field";
import { Icon, type IconName } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { makeStyles, radius, size, space } from "../theme";
import type { Labelled } from "./labelled";

export interface PickerButtonProps extends Labelled {
  /** What is chosen. Without it, the placeholder shows. */
  text: string | null | undefined;
  placeholder?: string;
  error?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress?: () => void;
  /** Adds a clear button while something is chosen. */
  onClear?: () => void;
  /** A browser's own control, laid over the button and taking its place for a screen reader. */
  overlay?: ReactNode;
}

/** A field that opens a picker. */
export function PickerButton(props: PickerButtonProps): ReactElement {
  const {
    label,
    hint,
    style,
    text,
    error,
    icon = "chevron-down",
    disabled,
    onPress,
    onClear,
    overlay,
  } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const shown = text ?? props.placeholder ?? t("form.choose");
  const clearable = !!onClear && !!text && !disabled;
  const face = (
    <>
      <Text color={text ? "text" : "muted"} numberOfLines={3} style={styles.text}>
        {shown}
      </Text>
      {!clearable && <Icon name={disabled ? "lock-outline" : icon} size={20} />}
    </>
  );
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[styles.frame, !!error && styles.invalid]}>
        {overlay && !disabled ? (
          <View style={styles.button}>
            {face}
            {overlay}
          </View>
        ) : (
          <Touchable
            aria-label={t("form.labelled", { label, value: shown })}
            disabled={disabled}
            onPress={() => onPress?.()}
            style={styles.button}
          >
            {face}
          </Touchable>
        )}
        {clearable && <IconButton icon="close" label={t("form.clearField", { label })} onPress={onClear} />}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  button: {
    flex: 1,
    minHeight: size.field - 2,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  text: { flex: 1, fontSize: 16, marginVertical: 6 },
}));
