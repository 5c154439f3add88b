import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, size, space } from "@/shared/theme";
import { useSample } from "../data/useSample";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Tops every header while the sample shop is open. */
export function SampleBar(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { leave } = useSample();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <Icon name="flask-outline" size={18} color="warning" />
        <Text variant="meta" color="text" maxFontSizeMultiplier={1.4} style={styles.message}>
          {t("sample.banner")}
        </Text>
        <Touchable accessibilityLabel={t("sample.leaveLabel")} style={styles.leave} onPress={leave}>
          <Text variant="row" color="warning" maxFontSizeMultiplier={1.4}>
            {t("sample.leave")}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    alignSelf: "stretch",
    alignItems: "center",
    marginTop: -space.sm,
    marginBottom: space.sm,
    backgroundColor: colors.warningTile,
  },
  content: {
    width: "100%",
    maxWidth: size.content,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingStart: space.lg,
  },
  message: { flex: 1 },
  leave: { justifyContent: "center", paddingHorizontal: space.lg },
}));
