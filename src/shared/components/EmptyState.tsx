import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "@/shared/theme";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The button that fills the list. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="section" align="center" style={styles.spaced}>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={[styles.spaced, styles.action]} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  spaced: { marginTop: space.sm },
  action: { maxWidth: "100%", paddingHorizontal: space.xl },
});
