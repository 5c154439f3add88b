import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles, radius } from "@/shared/theme";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

interface ToggleRowProps extends Omit<RowProps, "onPress" | "control" | "leading" | "chevron"> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the track is drawn rather than being a second control inside it. */
export function SwitchRow({
  checked,
  onChange,
  disabled,
  ...row
}: Omit<ToggleRowProps, "value" | "valueMeta">): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      control={{ role: "switch", "aria-checked": checked, disabled }}
      onPress={() => onChange(!checked)}
      value={
        <View style={[styles.track, checked && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

export function CheckboxRow({ checked, onChange, disabled, ...row }: ToggleRowProps): ReactElement {
  return (
    <Row
      {...row}
      control={{ role: "checkbox", "aria-checked": checked, disabled }}
      onPress={() => onChange(!checked)}
      leading={
        <Icon
          name={checked ? "checkbox-marked" : "checkbox-blank-outline"}
          size={26}
          color={checked ? "accent" : "muted"}
        />
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: "flex-end", backgroundColor: colors.gradient[0] },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onGradient },
}));
