import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RefusalCode } from "@/ledger/refusal";
import { EmptyState, Screen } from "@/shared/components";

/** In place of a form whose save the ledger would refuse. */
export function Obstacle({ title, code }: { title: string; code: RefusalCode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="lock-outline" tone="neutral" title={t(`refusals.${code}`)} />
    </Screen>
  );
}
