import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES, type Side } from "@/ledger/contacts/model";
import { endOfMonth, monthOf, type IsoMonth } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import { monthlyFigures, monthsOf, yearsWithFigures, type MonthFigures } from "@/ledger/reports/monthly";
import { Amount, Chips, PagedList, Row } from "@/shared/components";
import { useBook, useLedgerQuery, useShop } from "@/shared/data";
import { useLastDay } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { MonthlyOverview } from "./components/MonthlyOverview";
import { NothingInPeriod } from "./components/NothingInPeriod";
import { ReportScreen } from "./components/ReportScreen";
import { periodLabel } from "./reports";

export function MonthlyScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { baseCurrency } = useShop();
  const [year, setYear] = useState<string | null>(null);
  const [chosenCurrency, setCurrency] = useState<Currency>(baseCurrency);
  const months: IsoMonth[] = monthsOf(year, today, useLastDay());
  const range = { from: months[0] ?? monthOf(today), to: months[months.length - 1] ?? monthOf(today) };
  const query = useLedgerQuery(monthlyFigures, range, { keepPrevious: false });
  const { data: years = [] } = useLedgerQuery(yearsWithFigures);

  const currencies = [...new Set(query.data?.map((row) => row.currency))].sort();
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : (currencies[0] ?? baseCurrency);
  const figures = query.data?.filter((row) => row.currency === currency);
  const rows = figures && [...figures].reverse().flatMap((month) => SIDES.map((side) => ({ month, side })));

  return (
    <ReportScreen
      name="monthly"
      covers={periodLabel(range)}
      query={query}
      csvOf={(all) => (csv, target) => csv.writeMonthly(target, all)}
      toolbar={
        <Chips
          label={t("form.period")}
          options={[
            { value: null, label: t("reports.monthly.last12") },
            ...years.map((value) => ({ value, label: value })),
          ]}
          value={year}
          onChange={setYear}
        />
      }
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
              <MonthlyOverview months={months} figures={figures} currency={currency} />
            </>
          )
        }
        headingOf={({ month }) => format.month(month.month)}
        renderRow={({ month, side }) => <SideRow figures={month} side={side} />}
        empty={<NothingInPeriod name="monthly" />}
      />
    </ReportScreen>
  );
}

function SideRow({ figures, side }: { figures: MonthFigures; side: Side }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = side === "sale" ? "sales" : "purchases";
  const from = `${figures.month}-01`;
  return (
    <Row
      icon={side === "sale" ? "cash-register" : "truck-outline"}
      title={t(`reports.monthly.${name}`)}
      value={<Amount value={figures[name]} currency={figures.currency} />}
      valueMeta={t("reports.monthly.vat", { amount: format.money(figures[`${name}Vat`], figures.currency) })}
      onPress={() =>
        router.navigate(`/documents?status=booked&side=${side}&from=${from}&to=${endOfMonth(from)}`)
      }
    />
  );
}
