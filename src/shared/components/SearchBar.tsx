import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/shared/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

interface SearchBarProps extends Pick<InputProps, "ref" | "autoFocus" | "onFocus" | "onBlur"> {
  value: string;
  onChangeText: (text: string) => void;
  /** The placeholder, and what a screen reader says. */
  label?: string;
  /** Enter, which a handheld scanner types after a code. The field keeps the focus. */
  onSubmit?: (text: string) => void;
  /** An `IconButton` at the end, such as Scan. */
  action?: ReactNode;
}

export function SearchBar({ label, onSubmit, action, ...input }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t("common.search");
  return (
    <Input
      {...input}
      role="searchbox"
      aria-label={name}
      placeholder={name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      blurOnSubmit={!onSubmit}
      onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
      frameStyle={styles.frame}
      leading={<Icon name="magnify" color="muted" />}
      trailing={
        <View style={styles.buttons}>
          {input.value !== "" && (
            <IconButton
              icon="close-circle"
              label={t("common.clear")}
              onPress={() => input.onChangeText("")}
            />
          )}
          {action}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ frame: { paddingEnd: space.xs }, buttons: { flexDirection: "row" } });
