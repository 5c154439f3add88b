import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/shared/components";
import { AreaContext } from "@/shared/theme";
import { useIsEvening } from "../useIsEvening";

export function CloseDayOffer(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsEvening()) return null;
  return (
    <AreaContext value="money">
      <Rows>
        <Row
          icon="cash-register"
          title={t("accounts.count.title.cash")}
          meta={t("today.countDrawer")}
          onPress={() => router.navigate("/accounts/close")}
        />
      </Rows>
    </AreaContext>
  );
}
