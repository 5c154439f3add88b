import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Period } from "@/ledger/dates/calendar";
import { ActionSheet, Button, Inline, Screen } from "@/shared/components";
import { useBook, useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import type { Translator } from "@/shared/i18n";
import { useSharing } from "@/shared/print";
import { useCsvExport } from "../hooks/useCsvExport";
import { readStatements, statementCsv } from "../readStatements";
import { periodLabel, REPORTS } from "../reports";
import { statementPage, statementText, type Paper } from "../statements";

interface SharedReportProps {
  name: "earnings" | "vat";
  period: Period;
  toolbar: ReactNode;
  /** There is nothing to share without them. */
  hasFigures: boolean;
  children: ReactNode;
}

/** A report of one page, above the buttons that share it. */
export function SharedReport({
  name,
  period,
  toolbar,
  hasFigures,
  children,
}: SharedReportProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const shop = useShop();
  const order = { name, period, keepsStock: useTrade().keepsStock };
  const { sharePdf, shareText, busy } = useSharing();
  const csv = useCsvExport();
  const [sharing, setSharing] = useState(false);
  const title = t(`reports.${name}.title`);
  const paperFor = async (reader: Translator): Promise<Paper> => ({
    title,
    period,
    statements: await readStatements(reader, book, order),
  });

  return (
    <Screen
      title={title}
      subtitle={format.period(period)}
      icon={REPORTS[name].icon}
      toolbar={toolbar}
      footer={
        <Inline>
          <Button
            variant="secondary"
            label={t("exports.button")}
            busy={csv.busyWith !== null}
            onPress={() =>
              csv.start(`${title} ${periodLabel(period)}`, statementCsv({ t, format }, book, order))
            }
          />
          <Button
            icon="share-variant-outline"
            label={t("common.share")}
            busy={busy}
            disabled={!hasFigures}
            onPress={() => setSharing(true)}
          />
        </Inline>
      }
    >
      {children}
      {sharing && (
        <ActionSheet
          visible
          title={title}
          onClose={() => setSharing(false)}
          actions={[
            {
              icon: "text-box-outline",
              label: t("print.shareText"),
              onPress: () =>
                shareText(async (reader) => statementText(reader, shop.name, await paperFor(reader)), title),
            },
            {
              icon: "file-pdf-box",
              label: t("print.sharePdf"),
              onPress: () => sharePdf(async (reader) => statementPage(reader, shop, await paperFor(reader))),
            },
          ]}
        />
      )}
    </Screen>
  );
}
