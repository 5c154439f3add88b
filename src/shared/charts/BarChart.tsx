import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "../components/Text";
import { useTheme } from "../theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";
import { PLOT_HEIGHT, seriesColors } from "./look";

const MOST_BARS = 24;
/** About how many letters fit under the plot on the narrowest phone. */
const LETTERS_ACROSS = 32;
const LONGEST_LABEL = 7;

interface BarChartProps extends ChartProps {
  /** Each has one value, or two with `series`. Only the last 24 are drawn. */
  bars: readonly { label: string; values: readonly number[] }[];
  /** The names of the two values. */
  series?: readonly [string, string];
}

export function BarChart(props: BarChartProps): ReactElement {
  const { series, formatValue, summary, height = PLOT_HEIGHT, touchable = true } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bars = props.bars.slice(-MOST_BARS);
  const groups = bars.map(({ values }) => values);
  // Where labels would collide, only every second or third bar has one, centred on it in a wider cell.
  const longest = Math.max(0, ...bars.map(({ label }) => label.length));
  const every = Math.ceil((bars.length * (Math.min(longest, LONGEST_LABEL) + 1)) / LETTERS_ACROSS);
  const slot = 100 / bars.length;

  return (
    <ChartFrame
      summary={summary}
      height={height}
      touchable={touchable}
      count={bars.length}
      captions={bars.length ? [t("charts.high", { value: formatValue(Math.max(...groups.flat())) })] : []}
      describe={(at) =>
        bars
          .slice(at, at + 1)
          .flatMap(({ label, values }) => [label, values.map((value) => formatValue(value)).join(" · ")])
      }
      placeOf={(at, width) => ((at + 0.5) * width) / bars.length}
      plot={({ BarPlot }, width) => <BarPlot width={width} height={height} groups={groups} />}
      legend={series?.map((label, at) => ({ label, color: seriesColors(colors)[at] ?? colors.accent })) ?? []}
      axis={bars.map(({ label }, at) => (
        <Text
          key={at}
          variant="caption"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[
            styles.label,
            { width: `${slot * every}%`, marginHorizontal: `${(slot * (1 - every)) / 2}%` },
          ]}
        >
          {(bars.length - 1 - at) % every === 0 ? label : ""}
        </Text>
      ))}
    />
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
