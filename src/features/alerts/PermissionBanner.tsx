import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { notifier } from "@/services/notifications";
import type { AlertPermission } from "@/services/notifications/types";
import { Banner, QueryView, toast } from "@/shared/components";
import { useBook, useRefreshLedger } from "@/shared/data";
import { askForAlerts } from "@/shared/business/alerts/alertKeeper";

const KINDS = { granted: "success", askable: "warning", blocked: "warning", unsupported: "info" } as const;

export function PermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const refresh = useRefreshLedger();
  const permission = useQuery({
    queryKey: ["alertPermission"],
    queryFn: () => notifier.permission(),
    staleTime: 0,
  });
  const { refetch } = permission;

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => state === "active" && void refetch());
    return () => subscription.remove();
  }, [refetch]);

  const failed = (): void => toast(t("alerts.failed"), { tone: "error" });
  const actions: Partial<Record<AlertPermission, { label: string; onPress: () => void }>> = {
    askable: {
      label: t("alerts.allow"),
      onPress: () => void askForAlerts(book, notifier, t("alerts.channel")).then(refresh, failed),
    },
    blocked: { label: t("scanner.openSettings"), onPress: () => void notifier.openSettings().catch(failed) },
  };

  return (
    <QueryView query={permission}>
      {(state) => (
        <Banner kind={KINDS[state]} message={t(`alerts.permission.${state}`)} action={actions[state]} />
      )}
    </QueryView>
  );
}
