import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/shared/components";
import { WorkProgress } from "./WorkProgress";

/** Stands in for the whole app while the books are brought to a new format. */
export function Updating({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("safety.updating.title")}
      back={false}
      footer={<WorkProgress label={t("safety.updating.title")} percent={percent} />}
    >
      <EmptyState icon="update" title={t("safety.updating.once")} message={t("safety.updating.hint")} />
    </Screen>
  );
}
