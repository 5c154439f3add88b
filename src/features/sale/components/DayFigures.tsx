import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DaySummary } from "@/ledger/till/day";
import { Amount, Card, Row, Rows, Section, Summary } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function DayFigures({ summary: { currencies, accounts } }: { summary: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {currencies.map(({ currency, sold, saleCount, creditGiven }) => (
        <Card key={currency}>
          <Summary
            figures={[
              {
                caption: t("sale.day.sales", { count: saleCount }),
                value: <Amount variant="figure" value={sold} currency={currency} />,
              },
              {
                caption: t("sale.day.creditGiven"),
                value: <Amount variant="figure" value={creditGiven} currency={currency} />,
              },
            ]}
          />
        </Card>
      ))}
      {accounts.length > 0 && (
        <Section title={t("today.received")}>
          <Rows testID="takings">
            {accounts.map(({ id, name, kind, currency, taken, collected }) => (
              <Row
                key={id}
                icon={kind === "cash" ? "cash" : "bank-outline"}
                title={name}
                meta={
                  collected > 0
                    ? t("sale.day.collected", { amount: format.money(collected, currency) })
                    : undefined
                }
                value={<Amount value={taken} currency={currency} />}
                onPress={() => router.navigate(`/accounts/${id}`)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
