import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { billing } from "@/services/billing";
import { Banner, Button, Text } from "@/shared/components";
import { inTime } from "@/shared/business/pro/inTime";
import { buyPro } from "@/shared/business/pro/unlock";
import { useStoreErrand } from "@/shared/business/pro/useStoreErrand";

/** Nothing is sold until the store has named its price. */
export function BuyButton(): ReactElement {
  const { t } = useTranslation();
  const { state, start } = useStoreErrand(buyPro);
  const {
    data: product,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ["proPrice"], queryFn: () => inTime(billing.getProduct()) });
  const unavailable = <Banner kind="error" message={t("upgrade.outcome.unavailable")} />;

  if (!product) {
    return (
      <>
        {!isFetching && unavailable}
        <Button
          label={isFetching ? t("upgrade.asking") : t("common.retry")}
          busy={isFetching}
          onPress={() => void refetch()}
        />
      </>
    );
  }
  return (
    <>
      {state === "unavailable" && unavailable}
      {state === "pending" && <Banner message={t("upgrade.outcome.pending")} />}
      <Button label={t("upgrade.buy", product)} busy={state === "waiting"} onPress={start} />
      <Text variant="meta" align="center">
        {t("upgrade.payOnce")}
      </Text>
    </>
  );
}
