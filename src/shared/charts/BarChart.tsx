import { lazy, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "../components/Text";
import { useTheme } from "../theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";
import { PLOT_HEIGHT, seriesColors } from "./look";

const BarPlot = lazy(async () => ({ default: (await import("./Plots")).BarPlot }));

const MOST_BARS = 24;
const MOST_LABELS = 6;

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
  // With many bars, only every second, third or fourth has a label, centred on it in a wider cell.
  const every = Math.ceil(bars.length / MOST_LABELS);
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
      plot={(width) => <BarPlot width={width} height={height} groups={groups} />}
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
