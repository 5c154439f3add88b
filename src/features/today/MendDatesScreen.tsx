import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/ledger/dates/calendar";
import { likelyMoves } from "@/ledger/today/clock";
import { daysAhead, mendDates, MOST_DAYS_AHEAD } from "@/ledger/today/mendDates";
import { Banner, Button, confirm, EmptyState, QueryView, Screen, Text, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";

/** Puts what a wrong clock dated after today on the days on which it happened. */
export function MendDatesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const goBack = useGoBack();
  const query = useLedgerQuery(daysAhead);
  const mend = useLedgerOperation(mendDates);
  const [chosen, setChosen] = useState<Record<IsoDate, IsoDate>>({});
  const days = query.data ?? [];
  const canMend = days.length > 0 && days.length <= MOST_DAYS_AHEAD;
  const moves = likelyMoves(canMend ? days : [], today).map(({ from, to }) => ({
    from,
    to: chosen[from] ?? to,
  }));

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t("today.clock.question", { date: format.date(today) }),
      message: t("today.clock.forGood"),
      confirmLabel: t("today.clock.move"),
    });
    if (!agreed) return;
    mend.attempt({ moves }, () => {
      toast(t("common.saved"));
      goBack();
    });
  }

  return (
    <Screen
      title={t("today.clock.title")}
      icon="calendar-clock"
      footer={canMend && <Button label={t("today.clock.move")} busy={mend.busy} onPress={ask} />}
    >
      <QueryView query={query}>
        {() =>
          days.length === 0 ? (
            <EmptyState icon="check-circle-outline" tone="success" title={t("today.clock.none")} />
          ) : !canMend ? (
            <Banner kind="warning" message={t("refusals.tooManyDaysAhead")} />
          ) : (
            <>
              <Text color="secondary">{t("today.clock.explanation", { date: format.date(today) })}</Text>
              {moves.map(({ from, to }) => (
                <DateInput
                  key={from}
                  label={t("today.clock.realDay", { date: format.date(from) })}
                  value={to}
                  max={today}
                  onChange={(date) => setChosen({ ...chosen, [from]: date })}
                />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
