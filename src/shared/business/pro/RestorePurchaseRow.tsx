import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Row } from "@/shared/components";
import { useTheme } from "@/shared/theme";
import { restorePro } from "./unlock";
import { useStoreErrand } from "./useStoreErrand";

/** A row for a `Rows` card. It shows the store's answer beneath its title. */
export function RestorePurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state, start } = useStoreErrand(restorePro);
  const failed = state === "unavailable" || state === "notOwned";
  const hint = state === "waiting" ? t("upgrade.asking") : t("upgrade.restoreHint");
  return (
    <View aria-live="polite">
      <Row
        icon={failed ? "alert-outline" : "restore"}
        tone={failed ? "warning" : undefined}
        title={t("upgrade.restore")}
        meta={failed || state === "unlocked" ? t(`upgrade.outcome.${state}`) : hint}
        value={state === "waiting" && <ActivityIndicator aria-hidden color={colors.accent} />}
        chevron={false}
        onPress={start}
      />
    </View>
  );
}
