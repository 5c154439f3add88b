import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/shared/theme";
import type { SheetAction } from "./ActionSheet";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A record's everyday actions, as a line of icons over their names. False entries are skipped. */
export function ActionTiles({ actions }: { actions: readonly (SheetAction | false)[] }): ReactElement {
  return (
    <View style={styles.line}>
      {actions.map(
        (action) =>
          action && (
            <Touchable key={action.icon} onPress={() => action.onPress()} style={styles.action}>
              <IconTile icon={action.icon} size={44} />
              <Text variant="caption" color="accent" align="center" style={styles.label}>
                {action.label}
              </Text>
            </Touchable>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  action: { flexGrow: 1, flexBasis: 64, alignItems: "center", gap: space.xs },
  label: { maxWidth: "100%" },
});
