import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/shared/components";
import type { FolderTrouble } from "./automatic";

export function FolderTroubleRow({ trouble }: { trouble: FolderTrouble }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="folder-alert-outline"
      tone="danger"
      title={t("backup.automatic.stopped")}
      meta={t(`backup.automatic.troubles.${trouble}`)}
      onPress={() => router.navigate(trouble === "damaged" ? "/restore-damaged" : "/backup")}
    />
  );
}
