import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { TextFlowView } from "../components/TextFlowView";
import { Text } from "../components/Text";
import { makeStyles, radius, space } from "../theme";
import { PLOT_INSET } from "./look";
import { usePlots, type Plots } from "./usePlots";

export interface ChartProps {
  /** What a screen reader says in place of the picture: a sentence with the figures that matter. */
  summary: string;
  formatValue: (value: number) => string;
  height?: number;
  /** Whether a touch shows the figure under the finger. Turn it off inside something that is tapped. */
  touchable?: boolean;
}

interface ChartFrameProps extends Required<Omit<ChartProps, "formatValue">> {
  /** Shown above the plot until a point is touched. */
  captions: string[];
  /** Beneath the plot. With one caption above, they name its top and its bottom, and so stand in the middle. */
  beneath?: string;
  count: number;
  describe: (index: number) => string[];
  /** How far a point is from the plot's edge. */
  placeOf: (index: number, width: number) => number;
  plot: (plots: Plots, width: number) => ReactNode;
  axis: ReactNode;
  legend: { label: string; color: string }[];
}

export function ChartFrame(props: ChartFrameProps): ReactElement {
  const { summary, height, touchable, captions, beneath, count, describe, placeOf, plot, axis, legend } =
    props;
  const styles = useStyles();
  const plots = usePlots();
  const [width, setWidth] = useState(0);
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const touched = touchedAt === null ? null : Math.max(0, Math.min(count - 1, Math.floor(touchedAt * count)));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedAt(nativeEvent.locationX / width);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.captions, !!beneath && touched === null && styles.middle]}>
        {(touched === null ? captions : describe(touched)).map((caption, at) => (
          <Text key={at} variant="caption" color={touched === null ? "muted" : "text"}>
            {caption}
          </Text>
        ))}
      </View>
      {/* Time runs left to right in every language. */}
      <TextFlowView textFlow="ltr">
        <View
          style={[styles.plot, { height: height + 2 * PLOT_INSET }]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {touched !== null && <View style={[styles.marker, { marginStart: placeOf(touched, width) }]} />}
          <View style={styles.marks}>{plots && width > 0 && count > 0 && plot(plots, width)}</View>
          {touchable && count > 0 && (
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderGrant={follow}
              onResponderMove={follow}
              onResponderTerminate={() => setTouchedAt(null)}
            />
          )}
        </View>
        {!!beneath && (
          <Text variant="caption" color="muted" align="center">
            {beneath}
          </Text>
        )}
        <View style={styles.axis}>{axis}</View>
      </TextFlowView>
      {legend.length > 0 && (
        <View style={styles.legend}>
          {legend.map(({ label, color }) => (
            <View key={label} style={styles.key}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption">{label}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { gap: space.xs },
  captions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
  middle: { justifyContent: "center" },
  plot: { overflow: "hidden" },
  marks: { pointerEvents: "none" },
  marker: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.fieldBorder },
  axis: { flexDirection: "row", justifyContent: "space-between" },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.lg },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs },
  swatch: { width: 14, height: 4, borderRadius: radius.round },
}));
