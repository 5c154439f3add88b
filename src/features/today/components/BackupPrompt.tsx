import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { daysBetween } from "@/ledger/dates/calendar";
import { Row, Rows } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { useIsSample } from "@/shared/data/useSample";

const PATIENCE_DAYS = 7;

export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { unsavedSince } = useShop();
  const { today } = useBook();
  const isSample = useIsSample();
  const days = unsavedSince ? daysBetween(unsavedSince, today) : 0;
  if (isSample || days <= PATIENCE_DAYS) return null;
  return (
    <Rows>
      <Row
        icon="shield-alert-outline"
        tone="warning"
        title={t("today.backUp")}
        meta={t("today.unsavedDays", { count: days })}
        onPress={() => router.navigate("/backup")}
      />
    </Rows>
  );
}
