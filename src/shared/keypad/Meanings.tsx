import type { ReactElement } from "react";
import { View } from "react-native";
import { FittedText, Text, Touchable } from "../components";
import { makeStyles, radius, space } from "../theme";

interface Meaning {
  label: string;
  /** What the number would then come to. */
  outcome: string | null;
  disabled?: boolean;
  onPress: () => void;
}

/** Buttons that say what the keyed number is. One tap both chooses and confirms, so there is no mode to set first. */
export function Meanings({ meanings }: { meanings: readonly Meaning[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.meanings}>
      {meanings.map(({ label, outcome, disabled, onPress }, at) => (
        <Touchable key={at} disabled={disabled} onPress={() => onPress()} style={styles.meaning}>
          <Text variant="label" color="accent" align="center">
            {label}
          </Text>
          <FittedText variant="meta" color="secondary">
            {outcome ?? "–"}
          </FittedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  meanings: { flexDirection: "row", gap: space.xs },
  meaning: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTile,
  },
}));
