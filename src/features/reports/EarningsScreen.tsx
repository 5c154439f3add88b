import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Period } from "@/ledger/dates/calendar";
import { earnings, type Earnings } from "@/ledger/reports/earnings";
import { Banner, QueryView, Section, Text } from "@/shared/components";
import { useLedgerQuery, useShop, useTrade } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useFormat } from "@/shared/format/useFormat";
import { NothingInPeriod } from "./components/NothingInPeriod";
import { SharedReport } from "./components/SharedReport";
import { LinesCard, StatementCard } from "./components/StatementCard";
import { behindRoute } from "./reports";
import { cautionOf, earningsStatement, uncertainIn } from "./statements";

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const { usesVat } = useTrade();
  const [period, setPeriod] = usePeriod("thisMonth");
  const query = useLedgerQuery(earnings, period);
  const rows = query.data ?? [];
  const notes = [
    usesVat && t("reports.earnings.withoutVat"),
    t("reports.earnings.basis"),
    rows.length > 1 && rows[0]?.costOfGoods && t("reports.earnings.costsInBase", { currency: baseCurrency }),
  ];
  return (
    <SharedReport
      name="earnings"
      period={period}
      hasFigures={rows.length > 0}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} stepsFrom="thisMonth" />}
    >
      <QueryView query={query}>
        {() =>
          rows.length === 0 ? (
            <NothingInPeriod name="earnings" />
          ) : (
            <>
              {rows.map((row) => (
                <InCurrency key={row.currency} row={row} period={period} />
              ))}
              <Text variant="meta">{notes.filter(Boolean).join(" ")}</Text>
            </>
          )
        }
      </QueryView>
    </SharedReport>
  );
}

function InCurrency({ row, period }: { row: Earnings; period: Period }): ReactElement {
  const { t } = useTranslation();
  const voice = { t, format: useFormat() };
  const { keepsStock } = useTrade();
  const statement = earningsStatement(voice, row, { keepsStock });
  return (
    <>
      <StatementCard statement={statement} period={period} warnsBelowZero />
      {uncertainIn(row, keepsStock).map((figure) => (
        <Banner
          key={figure}
          kind={figure === "uncosted" ? "warning" : "info"}
          message={cautionOf(voice, row, figure)}
          action={{
            label: t(`reports.earnings.open.${figure}`),
            onPress: () => router.navigate(behindRoute(figure, row.currency, period)),
          }}
        />
      ))}
      {statement.apart.length > 0 && (
        <Section title={t("reports.earnings.apart")}>
          <LinesCard lines={statement.apart} currency={row.currency} period={period} />
        </Section>
      )}
    </>
  );
}
