import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles, radius, toneColors, useTheme, type Tone } from "@/shared/theme";

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, done, total, tone = "accent" }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { ink } = toneColors(useTheme().colors, tone);
  const percent = total > 0 ? Math.min(100, Math.max(0, Math.round((100 * done) / total))) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.line },
  bar: { height: 8, borderRadius: radius.round },
}));
