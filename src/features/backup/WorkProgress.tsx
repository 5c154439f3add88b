import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button, Detail, ProgressBar } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { space, useTheme } from "@/shared/theme";

interface WorkProgressProps {
  label: string;
  percent: number;
  onCancel?: () => void;
}

/** Takes the place of a screen's main button while its work runs. The wheel turns through a step that is long. */
export function WorkProgress({ label, percent, onCancel }: WorkProgressProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.line}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.fill}>
          <Detail label={label} value={format.percent(percent * 1000)} />
        </View>
      </View>
      <ProgressBar label={label} done={percent} total={100} />
      {onCancel && <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
});
