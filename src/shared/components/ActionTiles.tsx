import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/shared/theme";
import type { SheetAction } from "./ActionSheet";
import { FittedText } from "./FittedText";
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
              <Name>{action.label}</Name>
            </Touchable>
          ),
      )}
    </View>
  );
}

/** One long word shrinks, since it could wrap only in its middle. */
function Name({ children }: { children: string }): ReactElement {
  const Words = /[\s\u3000-\u9fff]/.test(children) ? Text : FittedText;
  return (
    <Words variant="caption" color="accent" align="center" style={styles.label}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  action: { flexGrow: 1, flexBasis: 64, alignItems: "center", gap: space.xs },
  label: { maxWidth: "100%" },
});
