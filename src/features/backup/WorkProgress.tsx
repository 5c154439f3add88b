import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Detail, ProgressBar } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

interface WorkProgressProps {
  label: string;
  percent: number;
  onCancel: () => void;
}

/** Takes the place of a screen's main button while its work runs. */
export function WorkProgress({ label, percent, onCancel }: WorkProgressProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Detail label={label} value={format.percent(percent * 1000)} />
      <ProgressBar label={label} done={percent} total={100} />
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}
