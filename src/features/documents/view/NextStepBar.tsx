import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { convertDocument } from "@/ledger/documents/convert";
import type { Issued } from "@/ledger/documents/issue";
import { issueDocument } from "@/ledger/documents/operations";
import { nextStepOf } from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import { Button, toast, type SheetAction } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { LimitWarning, StockWarning } from "../Warnings";

interface NextStepBarProps {
  view: DocumentView;
  beside: SheetAction | false;
  onShare: () => void;
}

/** The main button, under what there is to warn of. At the end of a chain it collects or shares. */
export function NextStepBar({ view, beside, onShare }: NextStepBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const converting = useLedgerOperation(convertDocument);
  const issuing = useLedgerOperation(issueDocument);
  const step = nextStepOf(view);
  const share = { label: t("common.share"), onPress: onShare };
  const second = step ? beside || share : beside && share;
  // An invoice for services has nothing to deliver, so its conversion is there but does not lead.
  const secondLeads = step?.convertsTo === "delivery" && !view.lines.some(({ isGoods }) => isGoods);

  function show({ id, number }: Issued): void {
    toast(t("documents.view.issued", { number: format.code(number) }));
    router.setParams({ id: String(id) });
  }

  const main = !step
    ? beside || share
    : step.convertsTo === null
      ? { label: t("documents.view.issue"), onPress: () => issuing.attempt(view.id, show) }
      : {
          label: t(`documents.view.convertTo.${step.convertsTo}`),
          onPress: () => converting.attempt({ id: view.id }, show),
        };

  return (
    <>
      {step && <StockWarning short={step.short} />}
      {step && view.contact && (
        <LimitWarning name={view.contact.name} over={step.overLimit} currency={view.currency} />
      )}
      <View style={styles.buttons}>
        {second && (
          <Button
            variant={secondLeads ? "primary" : "secondary"}
            label={second.label}
            onPress={second.onPress}
            style={styles.second}
          />
        )}
        <Button
          variant={secondLeads ? "secondary" : "primary"}
          label={main.label}
          onPress={main.onPress}
          busy={converting.busy || issuing.busy}
          style={styles.main}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.sm },
  second: { minWidth: 88, maxWidth: "45%" },
  main: { flex: 1 },
});
