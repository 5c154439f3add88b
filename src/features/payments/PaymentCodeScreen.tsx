import { lazy, Suspense, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Spinner } from "@/shared/components";

/** It brings every country's form of IBAN, which no other screen needs. */
const PayeeForm = lazy(() => import("./payee/PayeeForm"));

export function PaymentCodeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Suspense
      fallback={
        <Screen title={t("payments.code.title")} icon="qrcode">
          <Spinner />
        </Screen>
      }
    >
      <PayeeForm />
    </Suspense>
  );
}
