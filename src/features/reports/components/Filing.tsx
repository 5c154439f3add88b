import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { filedPeriods, markAsFiled, reopenPeriod, type FiledPeriod } from "@/ledger/business/filedPeriods";
import type { Period } from "@/ledger/dates/calendar";
import type { VatReport } from "@/ledger/reports/vat";
import { Banner, Button, confirm, QueryView, Row, Rows, Section, Text, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

interface FilingProps {
  period: Period;
  reports: readonly VatReport[];
  onShow: (period: Period) => void;
}

/** A year of monthly returns. An older one is reached by its dates. */
const MOST_LISTED = 12;

/** Whether the period on screen is filed, and the other periods that are. */
export function Filing({ period, reports, onShow }: FilingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useLedgerQuery(filedPeriods);
  return (
    <QueryView query={query}>
      {(all) => {
        const within = all.filter(({ from, to }) => from <= period.to && to >= period.from);
        const own = within.find(({ from, to }) => from === period.from && to === period.to);
        const isPartly = !own && within.length > 0;
        const others = isPartly ? within : all.filter((each) => each !== own).slice(0, MOST_LISTED);
        return (
          <>
            {own && <Filed filed={own} reports={reports} />}
            {isPartly && <Banner message={t("refusals.periodOverlaps")} />}
            {within.length === 0 && <NotFiled period={period} />}
            {others.length > 0 && (
              <Section title={t("reports.vat.filedPeriods")}>
                <Rows>
                  {others.map(({ from, to, filedOn }) => (
                    <Row
                      key={from}
                      icon="lock-outline"
                      title={format.period({ from, to })}
                      meta={t("reports.vat.filedOn", { date: format.date(filedOn) })}
                      onPress={() => onShow({ from, to })}
                    />
                  ))}
                </Rows>
              </Section>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

function NotFiled({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const mark = useLedgerOperation(markAsFiled, { repeatable: true });
  if (period.to >= today) return <Text variant="meta">{t("refusals.periodNotEnded")}</Text>;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: format.period(period),
      message: t("reports.vat.markMessage"),
      confirmLabel: t("reports.vat.mark"),
    });
    if (agreed) mark.attempt(period, () => toast(t("common.saved")));
  }
  return (
    <Button
      variant="secondary"
      icon="lock-outline"
      label={t("reports.vat.mark")}
      busy={mark.busy}
      onPress={ask}
    />
  );
}

function Filed({ filed, reports }: Pick<FilingProps, "reports"> & { filed: FiledPeriod }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const reopen = useLedgerOperation(reopenPeriod, { repeatable: true });
  const toPay = reports.find(({ currency }) => currency === baseCurrency)?.toPay ?? 0;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: format.period(filed),
      message: t("reports.vat.reopenMessage"),
      confirmLabel: t("reports.vat.reopen"),
    });
    if (agreed) reopen.attempt(filed.from);
  }
  return (
    <>
      <Banner
        kind="success"
        title={t("reports.vat.filedOn", { date: format.date(filed.filedOn) })}
        message={t("reports.vat.filedMessage")}
        action={{ label: t("reports.vat.reopen"), onPress: () => void ask() }}
      />
      {toPay > 0 && (
        <Button
          variant="secondary"
          label={t("reports.vat.recordPayment")}
          onPress={() =>
            router.navigate(
              `/accounts/entry?direction=out&category=vat&currency=${baseCurrency}&amount=${toPay}`,
            )
          }
        />
      )}
    </>
  );
}
