import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "@/shared/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export interface FieldProps {
  /** Empty for a control that shows its own. */
  label: string;
  /** Takes the hint's place while it is set. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Beneath the error, such as the answers to it. */
  below?: ReactNode;
}

export function Field({ label, error, hint, style, children, below }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text role="alert" aria-live="polite" variant="meta" color="danger" style={styles.message}>
            {error}
          </Text>
        </View>
      ) : (
        !!hint && <Text variant="meta">{hint}</Text>
      )}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", alignItems: "flex-start", gap: space.xs },
  message: { flex: 1 },
});
