import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, Rows, Screen, Section } from "@/shared/components";
import { useBook, useShop, useTrade } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useFormat } from "@/shared/format/useFormat";
import { useCsvExport, type CsvWriting } from "./hooks/useCsvExport";
import { statementCsv } from "./readStatements";
import { periodLabel } from "./reports";

type FileName = "earnings" | "vat" | "invoices" | "payments" | "receivables" | "payables";

export function AccountantScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { isPro } = useShop();
  const { usesVat, keepsStock } = useTrade();
  const { start, busyWith } = useCsvExport();
  const [period, setPeriod] = usePeriod("lastMonth");

  const statementRow = (name: "earnings" | "vat"): ReactElement =>
    fileRow(name, periodLabel(period), statementCsv({ t, format }, book, { name, period, keepsStock }));

  function fileRow(name: FileName, covers: string, writing: CsvWriting): ReactElement {
    const label = t(`exports.${name}`);
    const title = `${label} ${covers}`;
    return (
      <Row
        title={label}
        meta={t(`exports.${name}Hint`)}
        action={
          <Button
            compact
            variant="secondary"
            label={t("exports.short")}
            accessibilityLabel={t("form.labelled", { label: t("exports.button"), value: label })}
            busy={busyWith === title}
            onPress={() => start(title, writing)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t("exports.title")} icon="file-export-outline">
      {!isPro && (
        <Banner
          message={t("upgrade.reason.export")}
          action={{ label: t("upgrade.title"), onPress: () => router.navigate("/upgrade") }}
        />
      )}
      <Section title={t("exports.forPeriod")}>
        <PeriodPicker value={period} onChange={setPeriod} stepsFrom="lastMonth" />
        <Rows>
          {statementRow("earnings")}
          {usesVat && statementRow("vat")}
          {fileRow("invoices", periodLabel(period), (csv, target) => csv.writeInvoices(target, book, period))}
          {fileRow("payments", periodLabel(period), (csv, target) => csv.writePayments(target, book, period))}
        </Rows>
      </Section>
      <Section title={t("exports.asOfToday")}>
        <Rows>
          {fileRow("receivables", book.today, (csv, target) => csv.writeAgedBalances(target, book, "sale"))}
          {fileRow("payables", book.today, (csv, target) => csv.writeAgedBalances(target, book, "purchase"))}
        </Rows>
      </Section>
    </Screen>
  );
}
