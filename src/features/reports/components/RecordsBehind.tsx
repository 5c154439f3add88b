import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sumOf } from "@/ledger/money/units";
import { recordsBehind, type Behind, type RecordBehind, type SumOfRecords } from "@/ledger/reports/behind";
import { expensesByCategory } from "@/ledger/reports/earnings";
import { Amount, Card, Detail, Divider, EmptyState, PagedList, Row } from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { expenseName } from "../statements";

const LONGEST_NOTE_SHOWN = 90;

export function RecordsBehind(behind: Behind<SumOfRecords>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useLedgerPages(recordsBehind, behind);

  function rowOf(record: RecordBehind): ReactElement {
    const { shownBy, shownId, contactName, number, note } = record;
    const parts = [
      shownBy === "payment" ? expenseName(t, record) : contactName,
      number && format.code(number),
      note && Array.from(note).slice(0, LONGEST_NOTE_SHOWN).join(""),
    ];
    const [title = "", ...rest] = parts.filter((part): part is string => !!part);
    return (
      <Row
        title={title}
        meta={rest.join(" · ")}
        value={<Amount value={record.amount} currency={behind.currency} />}
        onPress={() => router.navigate(`/${shownBy}s/${shownId}`)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      header={behind.figure === "expenses" && <ByCategory {...behind} />}
      headingOf={({ date }) => format.date(date)}
      renderRow={rowOf}
      empty={<EmptyState icon="file-search-outline" title={t("reports.nothingBehind")} />}
    />
  );
}

function ByCategory({ currency, from, to }: Behind<SumOfRecords>): ReactElement | null {
  const { t } = useTranslation();
  const { data = [] } = useLedgerQuery(expensesByCategory, { from, to });
  const expenses = data.filter((each) => each.currency === currency);
  if (expenses.length === 0) return null;
  return (
    <Card>
      {expenses.map((each) => (
        <Detail
          key={`${each.isDifference} ${each.category}`}
          label={expenseName(t, each)}
          value={<Amount value={each.amount} currency={currency} />}
        />
      ))}
      <Divider />
      <Detail
        strong
        label={t("common.total")}
        value={
          <Amount variant="figure" value={sumOf(expenses, ({ amount }) => amount)} currency={currency} />
        }
      />
    </Card>
  );
}
