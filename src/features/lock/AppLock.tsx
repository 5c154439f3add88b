import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { screenLock } from "@/services/lock";
import { proveOwner, useLockState } from "@/shared/business/safety/lockState";
import { Button, EmptyState, toast } from "@/shared/components";
import { TextFlowView } from "@/shared/components/TextFlowView";
import { Overlay, OverlaysHeld } from "@/shared/components/Overlay";
import { useDeviceSettings } from "@/shared/data/useShelf";
import { i18n } from "@/shared/i18n";
import { makeStyles, size, space } from "@/shared/theme";
import { useAway } from "./useAway";

async function unlock(): Promise<void> {
  if ((await proveOwner()) === "unguarded") toast(i18n.t("safety.lock.unguarded"), { tone: "error" });
}

/** The screens stay mounted behind it, so that what was being typed is there after unlocking. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const isOn = useDeviceSettings().lock === true;
  const locked = useLockState(({ proven }) => isOn && !proven);
  const away = useAway(isOn);
  const covered = locked || away;

  useEffect(() => {
    if (!isOn) return;
    const hide = (hidden: boolean): void => void screenLock?.hideInSwitcher(hidden).catch(() => undefined);
    hide(true);
    return () => hide(false);
  }, [isOn]);

  useEffect(() => void (locked && !away && unlock()), [locked, away]);

  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={[behind.screens, covered && behind.unseen]}>
        <OverlaysHeld value={locked}>{children}</OverlaysHeld>
      </View>
      {covered && <Cover locked={locked} />}
    </>
  );
}

function Cover({ locked }: { locked: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={t("safety.lock.locked")} onClose={() => BackHandler.exitApp()}>
      <TextFlowView style={[styles.cover, { paddingTop: top, paddingBottom: bottom + space.lg }]}>
        <View style={styles.middle}>
          <EmptyState icon="lock-outline" title={t("safety.lock.locked")} />
        </View>
        {locked && (
          <Button
            icon="lock-open-outline"
            label={t("safety.lock.unlock")}
            style={styles.button}
            onPress={unlock}
          />
        )}
      </TextFlowView>
    </Overlay>
  );
}

const behind = StyleSheet.create({ screens: { flex: 1 }, unseen: { opacity: 0 } });

const useStyles = makeStyles(({ colors }) => ({
  cover: { flex: 1, paddingHorizontal: space.lg, backgroundColor: colors.page },
  middle: { flex: 1, justifyContent: "center" },
  button: { width: "100%", maxWidth: size.content, alignSelf: "center" },
}));
