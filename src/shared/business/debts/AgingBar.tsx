import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BUCKETS, type Bucket } from "@/ledger/debts/aging";
import type { Money } from "@/ledger/money/units";
import { radius, useTheme } from "@/shared/theme";

function useBucketColors(): Record<Bucket, string> {
  const { colors } = useTheme();
  return { notDue: colors.success, upTo30: colors.amber, upTo60: colors.orange, over60: colors.danger };
}

/** Each bucket's share of the whole. The figures beside it say the same in words. */
export function AgingBar({ aging }: { aging: Record<Bucket, Money> }): ReactElement {
  const colors = useBucketColors();
  const largest = Math.max(...BUCKETS.map((bucket) => aging[bucket]));
  return (
    <View aria-hidden style={styles.bar}>
      {BUCKETS.filter((bucket) => aging[bucket] > 0).map((bucket) => (
        <View
          key={bucket}
          style={[styles.share, { flexGrow: aging[bucket] / largest, backgroundColor: colors[bucket] }]}
        />
      ))}
    </View>
  );
}

/** Ties a bucket's name to its part of the bar. */
export function BucketMark({ bucket }: { bucket: Bucket }): ReactElement {
  return <View style={[styles.mark, { backgroundColor: useBucketColors()[bucket] }]} />;
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: "row", gap: 2, borderRadius: radius.round, overflow: "hidden" },
  share: { flexBasis: 4 },
  mark: { width: 8, height: 8, borderRadius: radius.round },
});
