import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/shared/theme";
import { FittedText } from "./FittedText";
import { Text } from "./Text";

export interface Figure {
  caption: string;
  /** Text, or one `<Amount variant="figure">` for each currency. */
  value: ReactNode;
}

/** Up to three caption-over-figure columns, for inside a `Card`. Long figures take a line of their own. */
export function Summary({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.columns}>
      {figures.map(({ caption, value }) => (
        <View key={caption} accessible role="group" style={styles.column}>
          <Text variant="caption">{caption}</Text>
          {typeof value === "string" ? <FittedText variant="figure">{value}</FittedText> : value}
        </View>
      ))}
    </View>
  );
}

interface DetailProps {
  label: string;
  /** Text, or an `Amount`. */
  value: ReactNode;
  /** For the total beneath its parts. */
  strong?: boolean;
}

/** A label with its value at the end of the line, for inside a `Card`. */
export function Detail({ label, value, strong }: DetailProps): ReactElement {
  return (
    <View accessible role="group" style={styles.detail}>
      <Text variant={strong ? "section" : "body"} color={strong ? "text" : "secondary"} style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === "string" ? (
          <Text variant={strong ? "section" : "row"} align="end" style={styles.text}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, rowGap: space.md },
  column: { flexGrow: 1, maxWidth: "100%", gap: 2 },
  detail: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.md,
  },
  text: { maxWidth: "100%" },
  label: { flexGrow: 1, flexBasis: "35%" },
  value: { maxWidth: "100%", alignItems: "flex-end" },
});
