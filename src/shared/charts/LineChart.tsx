import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { daysBetween } from "@/ledger/dates/calendar";
import { Text } from "../components/Text";
import { useFormat } from "../format/useFormat";
import { useTheme } from "../theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";
import { PLOT_HEIGHT, PLOT_INSET } from "./look";
import { evenPoints, floorOf, type DatedValue } from "./scale";

/** Past this, the day and month alone no longer say which end is which. */
const DAYS_WITHOUT_YEAR = 300;

interface LineChartProps extends ChartProps {
  /** In order of date, as many as there are. A value holds until the next one. */
  points: readonly DatedValue[];
  /** A level drawn across the chart, such as the minimum stock. */
  reference?: { value: number; label: string };
}

export function LineChart(props: LineChartProps): ReactElement {
  const { points, reference, formatValue, summary, height = PLOT_HEIGHT, touchable = true } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const drawn = evenPoints(points);
  const values = drawn.map(({ value }) => value);
  // A level that is measured against another, as stock is against its minimum, is drawn from zero.
  const floor = reference ? 0 : floorOf(values);
  const ends = [drawn[0]?.date, drawn.at(-1)?.date].filter((date) => date !== undefined);
  const [from, to] = ends;
  const writeDate = from && to && daysBetween(from, to) > DAYS_WITHOUT_YEAR ? format.date : format.shortDate;
  const extreme = (pick: (one: number, other: number) => number): { value: string } => ({
    value: formatValue(points.map(({ value }) => value).reduce((one, other) => pick(one, other))),
  });
  const extremes = from ? [t("charts.high", extreme(Math.max)), t("charts.low", extreme(Math.min))] : [];
  // Beneath the plot, the lowest value reads as the level of its bottom.
  const reachesBottom = floor > 0 || values.some((value) => value <= 0);

  return (
    <ChartFrame
      summary={summary}
      height={height}
      touchable={touchable}
      count={drawn.length}
      captions={reachesBottom ? extremes.slice(0, 1) : extremes}
      beneath={reachesBottom ? extremes[1] : undefined}
      describe={(at) =>
        drawn.slice(at, at + 1).flatMap(({ date, value }) => [format.date(date), formatValue(value)])
      }
      placeOf={(at, width) => PLOT_INSET + (at * (width - 2 * PLOT_INSET)) / (drawn.length - 1)}
      plot={({ LinePlot }, width) => (
        <LinePlot
          width={width}
          height={height}
          values={values.map((value) => value - floor)}
          reference={reference?.value}
        />
      )}
      legend={reference ? [{ label: reference.label, color: colors.warning }] : []}
      axis={ends.map((date, at) => (
        <Text key={at} variant="caption">
          {writeDate(date)}
        </Text>
      ))}
    />
  );
}
