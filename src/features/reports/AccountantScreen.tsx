import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, Rows, Screen, Section } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { namedPeriod, PeriodPicker } from "@/shared/form";
import { useCsvExport, type CsvWriting } from "./hooks/useCsvExport";
import { periodLabel } from "./reports";

type FileName = "invoices" | "payments" | "receivables" | "payables";

export function AccountantScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const { isPro } = useShop();
  const { start, busyWith } = useCsvExport();
  const [period, setPeriod] = useState(() => namedPeriod("lastMonth", book.today));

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
          action={{ label: t("shell.more.upgrade"), onPress: () => router.navigate("/upgrade") }}
        />
      )}
      <Section title={t("exports.forPeriod")}>
        <PeriodPicker value={period} onChange={setPeriod} />
        <Rows>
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
