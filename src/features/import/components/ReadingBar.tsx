import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, ProgressBar, Text } from "@/shared/components";

export function ReadingBar({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text>{t("import.reading")}</Text>
      <ProgressBar label={t("import.reading")} done={percent} total={100} />
    </Card>
  );
}
