import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { cashBook, cashBookOutline } from "@/ledger/accounts/cashBook";
import { isIsoDate } from "@/ledger/dates/calendar";
import { Banner, Button, Inline, QueryView, Screen } from "@/shared/components";
import { useBook, useLedgerQuery, useShop } from "@/shared/data";
import { namedPeriod, PeriodPicker } from "@/shared/form";
import { useSharing } from "@/shared/print";
import { cashBookPage, cashBookText } from "./cashBookPages";
import { Figures } from "./components/Figures";
import { flowFigures, periodText } from "./figures";
import { useVoice } from "./hooks/useVoice";

export function CashBookScreen(): ReactElement {
  const { t, format } = useVoice();
  const book = useBook();
  const shop = useShop();
  const { id, from = "", to = "" } = useLocalSearchParams<{ id: string; from?: string; to?: string }>();
  const [period, setPeriod] = useState(
    isIsoDate(from) && isIsoDate(to) && from <= to ? { from, to } : namedPeriod("thisMonth", book.today),
  );
  const of = { accountId: Number(id) || 0, ...period };
  const outline = useLedgerQuery(cashBookOutline, of);
  const { sharePdf, shareText, busy } = useSharing();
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
      subtitle={outline.data?.account.name}
      icon="book-open-outline"
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
      footer={
        outline.data && (
          <Inline>
            <Button variant="secondary" label={t("print.shareText")} disabled={busy} onPress={asText} />
            <Button label={t("print.sharePdf")} busy={busy} onPress={asPdf} />
          </Inline>
        )
      }
    >
      <QueryView query={outline}>
        {(read) => (
          <>
            <Figures
              caption={periodText(format, read.period)}
              figures={flowFigures(t, read)}
              currency={read.account.currency}
            />
            {read.grains.text !== "entry" && (
              <Banner
                message={[
                  t("form.labelled", {
                    label: t("print.sharePdf"),
                    value: t(`accounts.cashBook.grains.${read.grains.pdf}`),
                  }),
                  t("form.labelled", {
                    label: t("print.shareText"),
                    value: t(`accounts.cashBook.grains.${read.grains.text}`),
                  }),
                ].join("\n")}
                title={t("accounts.cashBook.summed")}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
