import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES, type Side } from "@/ledger/contacts/model";
import { endOfMonth, laterOf, type Period } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import { monthlyFigures, monthsOf, type MonthFigures } from "@/ledger/reports/monthly";
import { Amount, Chips, PagedList, Row } from "@/shared/components";
import { useLedgerQuery, useShop, useTrade } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useFormat } from "@/shared/format/useFormat";
import { MonthlyOverview } from "./components/MonthlyOverview";
import { NothingInPeriod } from "./components/NothingInPeriod";
import { ReportScreen } from "./components/ReportScreen";
import { periodLabel } from "./reports";

export function MonthlyScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const [period, setPeriod] = usePeriod("last12Months");
  const [chosenCurrency, setCurrency] = useState<Currency>(baseCurrency);
  const query = useLedgerQuery(monthlyFigures, period, { keepPrevious: false });

  const currencies = [...new Set(query.data?.map((row) => row.currency))].sort();
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : (currencies[0] ?? baseCurrency);
  const figures = query.data?.filter((row) => row.currency === currency);
  const rows = figures && [...figures].reverse().flatMap((month) => SIDES.map((side) => ({ month, side })));

  return (
    <ReportScreen
      name="monthly"
      covers={periodLabel(period)}
      query={query}
      csvOf={(all) => (csv, target) => csv.writeMonthly(target, all)}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} stepsFrom="last12Months" />}
    >
      <PagedList
        query={{ ...query, data: rows }}
        keyOf={({ month, side }) => `${month.month} ${side}`}
        header={
          !!figures?.length && (
            <>
              {currencies.length > 1 && (
                <Chips
                  label={t("common.currency")}
                  options={currencies.map((value) => ({ value, label: value }))}
                  value={currency}
                  onChange={setCurrency}
                />
              )}
              <MonthlyOverview months={monthsOf(period)} figures={figures} currency={currency} />
            </>
          )
        }
        headingOf={({ month }) => format.month(month.month)}
        renderRow={({ month, side }) => <SideRow figures={month} side={side} period={period} />}
        empty={<NothingInPeriod name="monthly" />}
      />
    </ReportScreen>
  );
}

function SideRow({
  figures,
  side,
  period,
}: {
  figures: MonthFigures;
  side: Side;
  period: Period;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = side === "sale" ? "sales" : "purchases";
  const from = laterOf(`${figures.month}-01`, period.from);
  const to = endOfMonth(from) < period.to ? endOfMonth(from) : period.to;
  const vat = figures[`${name}Vat`];
  const showsVat = useTrade().usesVat || vat !== 0;
  return (
    <Row
      icon={side === "sale" ? "cash-register" : "truck-outline"}
      title={t(`documents.sides.${side}`)}
      value={<Amount value={figures[name]} currency={figures.currency} />}
      valueMeta={
        showsVat ? t("reports.monthly.vat", { amount: format.money(vat, figures.currency) }) : undefined
      }
      onPress={() => router.navigate(`/documents?status=booked&side=${side}&from=${from}&to=${to}`)}
    />
  );
}
