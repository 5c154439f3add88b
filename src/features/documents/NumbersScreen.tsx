import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { SIDES } from "@/ledger/contacts/model";
import { isIsoDate } from "@/ledger/dates/calendar";
import {
  HIGHEST_SEQUENCE,
  numberOf,
  numberSeries,
  setNextNumber,
  type Series,
} from "@/ledger/documents/numbers";
import { kindName } from "@/shared/business/papers";
import { Chips, QueryView, Row, Rows, Screen, Section, Text, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { FormSheet, IntegerField, rules, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { TYPE_ICONS } from "./labels";
import { useOfferedKind } from "./offered";

const YEARS_FROM_NOW = [1, 0, -1, -2, -3, -4, -5];

export function NumbersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffered = useOfferedKind();
  const thisYear = Number(useBook().today.slice(0, 4));
  const params = useLocalSearchParams<{ year?: string; prefix?: string }>();
  const asked = params.year && isIsoDate(`${params.year}-01-01`) ? params.year : undefined;
  const [year, setYear] = useState(asked ?? String(thisYear));
  const [prefix, setPrefix] = useState(params.prefix);
  const series = useLedgerQuery(numberSeries, year, { keepPrevious: false });
  const chosen = series.data?.find((each) => each.prefix === prefix);
  const years = new Set([...YEARS_FROM_NOW.map((more) => String(thisYear + more)), year]);
  return (
    <Screen title={t("documents.numbers.title")} icon="numeric">
      <Text color="secondary">{t("documents.numbers.intro")}</Text>
      <Chips
        label={t("documents.numbers.year")}
        options={[...years].map((value) => ({ value, label: value }))}
        value={year}
        onChange={setYear}
      />
      <QueryView query={series}>
        {(all) =>
          SIDES.map((side) => (
            <Section key={side} title={t(`documents.sides.${side}`)}>
              <Rows>
                {all
                  .filter((each) => each.side === side && isOffered(each))
                  .map((each) => (
                    <Row
                      key={each.prefix}
                      icon={TYPE_ICONS[each.type]}
                      title={kindName(t, each)}
                      meta={format.code(numberOf(each, each.next))}
                      onPress={() => setPrefix(each.prefix)}
                    />
                  ))}
              </Rows>
            </Section>
          ))
        }
      </QueryView>
      {chosen && <NextNumberSheet series={chosen} onClose={() => setPrefix(undefined)} />}
    </Screen>
  );
}

const schema = z.object({ next: rules.integer(1, HIGHEST_SEQUENCE) });

function NextNumberSheet({ series, onClose }: { series: Series; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useAppForm(schema, { next: series.next });
  const typed = useWatch({ control: form.control, name: "next" }) ?? 0;
  const setting = useLedgerOperation(setNextNumber);

  async function save({ next }: z.output<typeof schema>): Promise<void> {
    await setting.run({ ...series, next });
    onClose();
    toast(t("common.saved"));
  }

  const number = format.code(numberOf(series, typed));
  return (
    <FormSheet
      title={kindName(t, series)}
      saveLabel={t("common.save")}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <IntegerField
        form={form}
        name="next"
        autoFocus
        label={t("documents.numbers.next")}
        hint={typed >= series.lowest ? t("documents.numbers.preview", { number }) : undefined}
      />
    </FormSheet>
  );
}
