import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Refusal } from "@/ledger/refusal";
import { Banner } from "@/shared/components";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";

/** Why a document was not saved, as a sentence or as what was thrown. A series that needs its number leads there. */
export function Problem({ of }: { of: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  if (!of) return null;
  const series = of instanceof Refusal && of.code === "seriesNotContinued" ? of.details : undefined;
  return (
    <Banner
      kind="error"
      message={typeof of === "string" ? of : messageOf(of)}
      action={
        series && {
          label: t("documents.numbers.set"),
          onPress: () => router.navigate({ pathname: "/settings/numbers", params: series }),
        }
      }
    />
  );
}
