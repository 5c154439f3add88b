import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/shared/theme";
import { Button } from "./Button";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** A link at the end of the heading, such as "See all". */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <Button compact variant="plain" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", paddingStart: space.xs },
  title: { flex: 1, minWidth: 0 },
  action: { maxWidth: "50%", marginVertical: -space.sm },
});
