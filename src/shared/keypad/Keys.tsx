import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { haptics } from "@/services/haptics";
import { Icon, Text, Touchable } from "../components";
import { TextFlowView } from "../components/TextFlowView";
import { useFormat } from "../format/useFormat";
import { makeStyles, radius, space } from "../theme";
import type { Key } from "./keyed";

/** As on the calculator that it replaces, by column. */
const COLUMNS: readonly (readonly Key[])[] = [
  ["7", "4", "1", "0"],
  ["8", "5", "2", "00"],
  ["9", "6", "3", "point"],
  ["erase", "×", "+"],
];
const NAMES = { point: "point", erase: "erase", "×": "times", "+": "plus" } as const;
const isNamed = (key: Key): key is keyof typeof NAMES => key in NAMES;

const ROOMY_HEIGHT = 740;

export function Keys({ onKey }: { onKey: (key: Key) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { decimalSign } = useFormat();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;

  function press(key: Key): void {
    haptics.tick();
    onKey(key);
  }

  return (
    <TextFlowView textFlow="ltr" style={[styles.keys, roomy && styles.roomy]}>
      {COLUMNS.map((column, at) => (
        <View key={at} style={styles.column}>
          {column.map((key) => (
            <Touchable
              key={key}
              repeatable
              aria-label={isNamed(key) ? t(`keypad.${NAMES[key]}`) : undefined}
              onPress={() => press(key)}
              onLongPress={key === "erase" ? () => press("clear") : undefined}
              style={[styles.key, at === COLUMNS.length - 1 && styles.operator, key === "+" && styles.tall]}
            >
              {key === "erase" ? (
                <Icon name="backspace-outline" color="accent" />
              ) : (
                <Text variant="figure" color={isNamed(key) ? "accent" : "text"} maxFontSizeMultiplier={1.4}>
                  {key === "point" ? decimalSign : key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </TextFlowView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  keys: { height: 204, flexDirection: "row", gap: space.xs },
  roomy: { height: 244 },
  column: { flex: 1, gap: space.xs },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    backgroundColor: colors.sunken,
  },
  operator: { backgroundColor: colors.accentTile },
  tall: { flexGrow: 2, flexBasis: space.xs },
}));
