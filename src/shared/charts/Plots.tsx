// The only file that imports the chart library, so that it is loaded when a chart is first shown.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BarChart, LineChart } from "react-native-gifted-charts";
import Svg, { Path } from "react-native-svg";
import { useTheme, type Colors } from "../theme";
import { PLOT_INSET, seriesColors } from "./look";
import { scaleOf, type Scale } from "./scale";

interface PlotSize {
  width: number;
  height: number;
}

const MOST_DOTS = 31;
/** The library draws its line this far above its grid. */
const LINE_LIFT = 1;
const WIDEST_BAR = 22;
const GAP_IN_GROUP = 2;

function grid({ above, below }: Scale, { width, height }: PlotSize, colors: Colors): object {
  const stepHeight = height / (above + below);
  return {
    width,
    height: stepHeight * above,
    stepHeight,
    stepValue: 1,
    maxValue: above,
    noOfSections: above,
    mostNegativeValue: -below,
    noOfSectionsBelowXAxis: below,
    rulesType: "dashed",
    rulesColor: colors.line,
    xAxisColor: colors.fieldBorder,
    xAxisLabelsHeight: 0,
    yAxisExtraHeight: PLOT_INSET,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    hideYAxisText: true,
    endSpacing: 0,
    disableScroll: true,
  };
}

export function LinePlot({
  values,
  reference,
  ...size
}: PlotSize & { values: number[]; reference?: number }): ReactElement {
  const { colors } = useTheme();
  const scale = scaleOf([...values, reference ?? 0]);
  const spacing = (size.width - 2 * PLOT_INSET) / (values.length - 1);
  const heightOf = (value: number): number =>
    PLOT_INSET - LINE_LIFT + ((scale.above - value / scale.step) * size.height) / (scale.above + scale.below);
  // The library makes each of its dots a touch target, which a browser logs as an error.
  const dots = values.map((value, at) => `M${PLOT_INSET + at * spacing} ${heightOf(value)}h0.01`).join("");
  return (
    <>
      <LineChart
        {...grid(scale, size, colors)}
        data={values.map((value) => ({ value: value / scale.step, labelComponent: () => null }))}
        // Otherwise it animates unseen for four seconds, also behind the till.
        animationDuration={0}
        initialSpacing={PLOT_INSET}
        spacing={spacing}
        color={colors.accent}
        thickness={2}
        hideDataPoints
        areaChart
        startFillColor={colors.gradient[0]}
        endFillColor={colors.gradient[0]}
        startOpacity={0.22}
        endOpacity={0.04}
        // The library's own reference line is misplaced on a chart that goes below zero.
        data2={reference === undefined ? undefined : values.map(() => ({ value: reference / scale.step }))}
        color2={colors.warning}
        strokeDashArray2={[6, 4]}
        hideDataPoints2
        startOpacity2={0}
        endOpacity2={0}
      />
      {values.length <= MOST_DOTS && (
        <Svg width={size.width} height={size.height + 2 * PLOT_INSET} style={StyleSheet.absoluteFill}>
          <Path d={dots} stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      )}
    </>
  );
}

export function BarPlot({ groups, ...size }: PlotSize & { groups: (readonly number[])[] }): ReactElement {
  const { colors } = useTheme();
  const scale = scaleOf(groups.flat());
  const perGroup = groups[0]?.length ?? 1;
  const slot = size.width / groups.length;
  const barWidth = Math.min(WIDEST_BAR, (slot * 0.7) / perGroup);
  const between = slot - barWidth * perGroup - GAP_IN_GROUP * (perGroup - 1);
  // The library applies `initialSpacing` twice, so an empty bar makes the first gap.
  const spacer = { value: 0, barWidth: between / 4, spacing: between / 4 };
  const bars = groups.flatMap((values) =>
    values.map((value, series) => ({
      value: value / scale.step,
      frontColor: seriesColors(colors)[series],
      spacing: series < perGroup - 1 ? GAP_IN_GROUP : between,
    })),
  );
  return (
    <BarChart
      {...grid(scale, size, colors)}
      data={[spacer, ...bars]}
      barWidth={barWidth}
      barBorderRadius={barWidth / 2}
      initialSpacing={0}
      disablePress
    />
  );
}
