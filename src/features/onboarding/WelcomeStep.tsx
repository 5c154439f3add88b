import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Chip, IconTile, PickerSheet, Text } from "@/shared/components";
import { Gradient } from "@/shared/components/Gradient";
import { ToastHost } from "@/shared/components/Toast";
import { LANGUAGE_OPTIONS } from "@/shared/form/PlaceFields";
import { LANGUAGE_NAMES, setLanguage, useLanguage } from "@/shared/i18n";
import { AreaContext, makeStyles, space } from "@/shared/theme";
import { ShopPicture } from "./ShopPicture";
import { useOpenSample } from "./useOpenSample";

const PROMISES = [
  { key: "sell", icon: "cash-register", area: "money" },
  { key: "collect", icon: "hand-coin-outline", area: "contacts" },
  { key: "stock", icon: "package-variant-closed", area: "stock" },
] as const;

/** The height that the texts and buttons take. The picture has a share of the rest. */
const TEXT_HEIGHT = 620;

export function WelcomeStep({ onStart }: { onStart: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const sample = useOpenSample();
  const insets = useSafeAreaInsets();
  const spare = useWindowDimensions().height - insets.top - insets.bottom - TEXT_HEIGHT;
  const [choosing, setChoosing] = useState(false);

  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scroll}>
        <Gradient style={[styles.hero, { paddingTop: insets.top + space.xs }]}>
          <View style={styles.language}>
            <Chip
              kind="picker"
              icon="translate"
              label={LANGUAGE_NAMES[language]}
              accessibilityLabel={t("form.labelled", {
                label: t("form.language"),
                value: LANGUAGE_NAMES[language],
              })}
              onPress={() => setChoosing(true)}
            />
          </View>
          <View style={styles.pitch}>
            <ShopPicture height={Math.min(200, Math.max(96, spare * 0.75))} />
            <Text role="heading" variant="title" color="onGradient" align="center">
              {t("onboarding.headline")}
            </Text>
            <Text color="onGradient" align="center" style={styles.privacy}>
              {t("onboarding.privacy")}
            </Text>
          </View>
        </Gradient>
        <View style={[styles.column, styles.promises]}>
          {PROMISES.map(({ key, icon, area }) => (
            <View key={key} style={styles.promise}>
              <AreaContext value={area}>
                <IconTile icon={icon} size={40} />
              </AreaContext>
              <Text variant="row" style={styles.promiseText}>
                {t(`onboarding.promises.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.column, styles.actions]}>
        <Button label={t("onboarding.start")} disabled={sample.busy} onPress={onStart} />
        <Button
          compact
          variant="secondary"
          label={t("sample.open")}
          busy={sample.busy}
          onPress={sample.open}
        />
        <Button
          compact
          variant="plain"
          disabled={sample.busy}
          label={t("backup.restore.title")}
          onPress={() => router.navigate("/restore")}
        />
      </View>
      <ToastHost place={{ bottom: insets.bottom }} />
      <PickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t("form.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(chosen) => void setLanguage(chosen)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scroll: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    borderBottomStartRadius: 32,
    borderBottomEndRadius: 32,
    overflow: "hidden",
  },
  language: { alignItems: "flex-end" },
  pitch: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  privacy: { maxWidth: 260 },
  column: { width: "100%", maxWidth: 480, alignSelf: "center" },
  promises: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.lg },
  promise: { flexDirection: "row", alignItems: "center", gap: space.md },
  promiseText: { flex: 1 },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
}));
