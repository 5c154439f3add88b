import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { cashBook, cashBookOutline, type CashBookOutline } from "@/ledger/accounts/cashBook";
import { balancePoints } from "@/ledger/accounts/period";
import type { Money } from "@/ledger/money/units";
import type { MoneyDirection } from "@/ledger/payments/model";
import { LineChart } from "@/shared/charts";
import {
  Amount,
  Banner,
  Button,
  Card,
  EmptyState,
  Inline,
  PagedList,
  Row,
  Screen,
} from "@/shared/components";
import { useBook, useLedgerQuery, useShop } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useSharing } from "@/shared/print";
import { cashBookPage, cashBookText } from "./cashBookPages";
import { Figures } from "./components/Figures";
import { flowFigures, periodText } from "./figures";
import { useVoice } from "./hooks/useVoice";

const CHART_HEIGHT = 88;

export function CashBookScreen(): ReactElement {
  const { t, format } = useVoice();
  const book = useBook();
  const shop = useShop();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [period, setPeriod] = usePeriod("thisMonth");
  const of = { accountId: Number(id) || 0, ...period };
  const outline = useLedgerQuery(cashBookOutline, of);
  const { sharePdf, shareText, busy } = useSharing();
  const read = outline.data;
  const currency = read?.account.currency ?? shop.baseCurrency;
  const moved = (direction: MoneyDirection, amount: Money): string =>
    t("form.labelled", { label: t(`accounts.money.${direction}`), value: format.money(amount, currency) });
  const title = t("accounts.cashBook.title");

  const asPdf = (): void =>
    sharePdf(async (reader) => cashBookPage(reader, shop, await cashBook(book, { ...of, form: "pdf" })));
  const asText = (): void =>
    shareText(
      async (reader) => cashBookText(reader, shop.name, await cashBook(book, { ...of, form: "text" })),
      title,
    );

  return (
    <Screen
      title={title}
      subtitle={read?.account.name}
      icon="book-open-outline"
      scroll={false}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} stepsFrom="thisMonth" />}
      footer={
        read && (
          <Inline>
            <Button variant="secondary" label={t("print.sharePdf")} busy={busy} onPress={asPdf} />
            <Button label={t("print.shareText")} disabled={busy} onPress={asText} />
          </Inline>
        )
      }
    >
      <PagedList
        query={{ ...outline, data: read?.days }}
        keyOf={({ date }) => date}
        header={read && <Totals outline={read} />}
        renderRow={({ date, moneyIn, moneyOut, closing }) => (
          <Row
            title={format.date(date)}
            meta={[moneyIn && moved("in", moneyIn), moneyOut && moved("out", moneyOut)]
              .filter(Boolean)
              .join("\n")}
            value={<Amount value={closing} currency={currency} />}
            valueMeta={t("common.balance")}
            onPress={() => router.navigate(`/accounts/${of.accountId}?from=${date}&to=${date}`)}
          />
        )}
        empty={<EmptyState icon="book-open-outline" title={t("accounts.cashBook.nothing")} />}
      />
    </Screen>
  );
}

function Totals({ outline }: { outline: CashBookOutline }): ReactElement {
  const { t, format } = useVoice();
  const { account, period, grains } = outline;
  const money = (amount: Money): string => format.money(amount, account.currency);
  const holds = [
    t("form.labelled", { label: t("print.sharePdf"), value: t(`accounts.cashBook.grains.${grains.pdf}`) }),
    t("form.labelled", { label: t("print.shareText"), value: t(`accounts.cashBook.grains.${grains.text}`) }),
  ];
  return (
    <>
      <Figures
        caption={periodText(format, period)}
        figures={flowFigures(t, outline)}
        currency={account.currency}
      />
      {outline.days.length > 0 && (
        <Card>
          <LineChart
            points={balancePoints(outline, period)}
            height={CHART_HEIGHT}
            formatValue={money}
            summary={t("accounts.chartSummary", { from: money(outline.opening), to: money(outline.closing) })}
          />
        </Card>
      )}
      {grains.text !== "payment" && <Banner message={[t("accounts.cashBook.summed"), ...holds].join("\n")} />}
    </>
  );
}
