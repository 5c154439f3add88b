import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles, radius, shadow, space, useIsCramped } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four short choices. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, cramped && styles.wrapped]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? "accent" : "secondary";
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size={18} color={ink} />}
              <Text variant="label" color={ink} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: radius.field + 2, backgroundColor: colors.line },
  wrapped: { flexWrap: "wrap" },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.field - 1,
  },
  chosen: { backgroundColor: colors.card, boxShadow: shadow.card },
  label: { flexShrink: 1 },
}));
