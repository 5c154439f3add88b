import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { daysBetween } from "@/ledger/dates/calendar";
import { useAutomatic } from "@/shared/business/safety/automatic";
import { FolderTroubleRow } from "@/shared/business/safety/FolderTroubleRow";
import { Row, Rows } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { useIsSample } from "@/shared/data/useSample";
import { useDeviceSettings } from "@/shared/data/useShelf";

const PATIENCE_DAYS = 7;

/** Today asks for one thing at a time, so another offer waits as `otherwise`. */
export function BackupPrompt({ otherwise }: { otherwise: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { unsavedSince } = useShop();
  const { today } = useBook();
  const isSample = useIsSample();
  const { folder } = useDeviceSettings();
  const trouble = useAutomatic((automatic) => automatic.trouble);
  const days = unsavedSince ? daysBetween(unsavedSince, today) : 0;
  const isOverdue = days > PATIENCE_DAYS;
  if (isSample || (!isOverdue && !trouble)) return otherwise;
  // A folder may be on the phone itself, and be lost with it.
  const isFiled = !!folder && !trouble;
  return (
    <Rows>
      {trouble && <FolderTroubleRow trouble={trouble} />}
      {isOverdue && (
        <Row
          icon="shield-alert-outline"
          tone="warning"
          title={t(isFiled ? "backup.sendCopy" : "today.backUp")}
          meta={isFiled ? t("backup.sendCopyHint") : t("today.unsavedDays", { count: days })}
          onPress={() => router.navigate("/backup")}
        />
      )}
    </Rows>
  );
}
