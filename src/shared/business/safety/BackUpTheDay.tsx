import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useIsSample } from "@/shared/data/useSample";
import { useDeviceSettings } from "@/shared/data/useShelf";
import { useAutomatic } from "./automatic";
import { backupRequest } from "./backupRequest";
import { useAutomaticBackup } from "./useAutomaticBackup";

/** For the screen that follows closing the day. It fills the backup folder at once, or else offers a backup in one tap. */
export function BackUpTheDay(): ReactElement | null {
  return useIsSample() ? null : <Offer />;
}

function Offer(): ReactElement | null {
  const { t } = useTranslation();
  const { unsavedSince } = useShop();
  const { folder } = useDeviceSettings();
  const { trouble, running } = useAutomatic();
  const { isWanted, run } = useAutomaticBackup();

  const fillFolder = useEffectEvent(run);
  useEffect(() => void (isWanted && fillFolder()), [isWanted]);

  if (folder && (running || !trouble)) {
    return (
      <Rows>
        <Row
          icon={isWanted ? "folder-clock-outline" : "shield-check-outline"}
          tone={isWanted ? "neutral" : "success"}
          title={t(isWanted ? "backup.working" : "safety.closing.filed")}
        />
      </Rows>
    );
  }
  if (!unsavedSince) return null;
  return (
    <Rows>
      <Row
        icon="shield-alert-outline"
        tone="warning"
        title={t("safety.closing.title")}
        meta={folder && trouble && t(`backup.automatic.troubles.${trouble}`)}
        onPress={() => {
          backupRequest.make();
          router.navigate("/backup");
        }}
      />
    </Rows>
  );
}
