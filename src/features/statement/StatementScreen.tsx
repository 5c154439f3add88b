import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Period } from "@/ledger/dates/calendar";
import { BUCKETS } from "@/ledger/debts/aging";
import {
  statementLines,
  statementOf,
  statementSummary,
  type StatementRequest,
  type StatementSummary,
} from "@/ledger/debts/statement";
import {
  Amount,
  Card,
  ChipBar,
  Detail,
  Divider,
  EmptyState,
  PagedList,
  QueryView,
  Screen,
  Text,
  toast,
} from "@/shared/components";
import { useBook, useLedgerPages, useLedgerQuery, useShop } from "@/shared/data";
import { AgingBar, HistoryEntryRow, ShareButtons, useContactRoute } from "@/shared/business/debts";
import { PeriodPicker, useRunningPeriod } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { useSharing } from "@/shared/print";
import { depositLines, MOST_LINES_AS_TEXT, statementPage, statementText } from "./writing";

export function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  // Null is all time.
  const [chosen, setPeriod] = useState<Period | null>();
  const recent = useRunningPeriod("last90Days");
  const period = chosen === undefined ? recent : chosen;
  const request = { ...useContactRoute(), period };
  const summary = useLedgerQuery(statementSummary, request);
  const lines = useLedgerPages(statementLines, request);
  const statement = summary.data;
  return (
    <Screen
      title={t("statement.title")}
      subtitle={statement?.contact.name}
      scroll={false}
      toolbar={
        <ChipBar>
          <PeriodPicker value={period} onChange={setPeriod} onAllTime={() => setPeriod(null)} />
        </ChipBar>
      }
      footer={statement && <ShareStatement request={request} statement={statement} />}
    >
      <QueryView query={summary}>
        {(totals) => (
          <PagedList
            query={lines}
            keyOf={({ id }) => id}
            renderRow={(line) => <HistoryEntryRow line={line} />}
            header={<Totals statement={totals} />}
            empty={
              <EmptyState icon="calendar-blank-outline" tone="neutral" title={t("statement.noEntries")} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Totals({ statement }: { statement: StatementSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { period, opening, closing, aging, contact } = statement;
  const { currency } = contact;
  return (
    <Card>
      <Text variant="caption">{format.period(period)}</Text>
      <Detail label={t("statement.opening")} value={<Amount value={opening} currency={currency} />} />
      <Detail
        strong
        label={t("statement.closing")}
        value={<Amount variant="figure" value={closing} currency={currency} />}
      />
      {depositLines(t, statement).map(({ label, amount }) => (
        <Detail key={label} label={label} value={<Amount value={amount} currency={currency} />} />
      ))}
      {statement.unpaid > 0 && (
        <>
          <Divider />
          <Text variant="caption">{t("statement.agingOn", { date: format.date(statement.agedOn) })}</Text>
          <AgingBar aging={aging} />
          {BUCKETS.map((bucket) => (
            <Detail
              key={bucket}
              label={t(`collections.buckets.${bucket}`)}
              value={<Amount value={aging[bucket]} currency={currency} />}
            />
          ))}
        </>
      )}
    </Card>
  );
}

function ShareStatement({
  request,
  statement,
}: {
  request: StatementRequest;
  statement: StatementSummary;
}): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const shop = useShop();
  const { shareText, sharePdf, busy } = useSharing(statement.contact.language);
  return (
    <ShareButtons
      busy={busy}
      onPdf={() =>
        sharePdf(async (translator) => statementPage(translator, shop, await statementOf(book, request)))
      }
      onText={() =>
        statement.lineCount > MOST_LINES_AS_TEXT
          ? toast(t("statement.tooLongForText"), { tone: "error" })
          : shareText(
              async (translator) => statementText(translator, shop, await statementOf(book, request)),
              t("statement.title"),
            )
      }
    />
  );
}
