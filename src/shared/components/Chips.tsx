import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { makeStyles, radius, space } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import type { ChoiceProps } from "./Segmented";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** A `checkbox` is a filter that is on or off, and a `picker` opens a sheet. */
  kind?: "button" | "checkbox" | "radio" | "picker";
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  kind = "button",
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const checkable = kind === "checkbox" || kind === "radio";
  const ink = selected ? "accent" : "secondary";
  const mark = checkable && selected ? "check" : icon;
  return (
    <Touchable
      role={checkable ? kind : "button"}
      aria-checked={checkable ? selected : undefined}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {mark && <Icon name={mark} size={16} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {kind === "picker" && <Icon name="chevron-down" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** A line of `Chip`s or small cards that scrolls sideways, out to the edges of the screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

/** One of several choices, as chips. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ChipBar>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            kind="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ChipBar>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  group: { flexDirection: "row", gap: space.sm },
  target: { maxWidth: 288, justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTile },
  label: { flexShrink: 1 },
}));
