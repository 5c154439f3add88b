import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MoneyDirection } from "@/ledger/payments/model";
import { Button, Inline } from "@/shared/components";

/** Without an account, the form starts on the default one. */
export function MoneyButtons({ accountId }: { accountId?: number }): ReactElement {
  const { t } = useTranslation();
  const open = (direction: MoneyDirection): void =>
    router.navigate({ pathname: "/accounts/entry", params: { accountId, direction } });
  return (
    <Inline>
      <Button variant="secondary" icon="plus" label={t("accounts.money.in")} onPress={() => open("in")} />
      <Button icon="minus" label={t("accounts.money.out")} onPress={() => open("out")} />
    </Inline>
  );
}
