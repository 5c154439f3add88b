import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/shared/theme";

interface InlineProps {
  /** A child that would be narrower than this moves to the next line. */
  minWidth?: number;
  children: ReactNode;
}

/** Buttons, fields or cards side by side, in equal shares. */
export function Inline({ minWidth = 130, children }: InlineProps): ReactElement {
  return (
    <View style={styles.line}>
      {Children.toArray(children).map((child, at) => (
        <View key={isValidElement(child) ? child.key : at} style={{ flexGrow: 1, flexBasis: minWidth }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.md },
});
