import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { daysBetween } from "@/ledger/dates/calendar";
import { Row, Rows } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";

const PATIENCE_DAYS = 7;

export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { unsavedSince } = useShop();
  const { today } = useBook();
  const days = unsavedSince ? daysBetween(unsavedSince, today) : 0;
  if (days <= PATIENCE_DAYS) return null;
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
