import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useIsSample } from "@/shared/data/useSample";
import { backupRequest } from "./backupRequest";

/** For the screen that follows closing the day. One tap makes the backup and offers it. */
export function BackUpTheDay(): ReactElement | null {
  const { t } = useTranslation();
  const { unsavedSince } = useShop();
  if (useIsSample() || !unsavedSince) return null;
  return (
    <Rows>
      <Row
        icon="shield-alert-outline"
        tone="warning"
        title={t("safety.closing.title")}
        onPress={() => {
          backupRequest.make();
          router.navigate("/backup");
        }}
      />
    </Rows>
  );
}
