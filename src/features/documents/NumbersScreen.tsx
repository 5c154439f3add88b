import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { SIDES } from "@/ledger/contacts/model";
import {
  HIGHEST_SEQUENCE,
  numberOf,
  numberSeries,
  setNextNumber,
  type Series,
} from "@/ledger/documents/numbers";
import { kindName } from "@/shared/business/papers";
import { QueryView, Row, Rows, Screen, Section, Text, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { FormSheet, IntegerField, rules, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { TYPE_ICONS } from "./labels";

export function NumbersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const series = useLedgerQuery(numberSeries, useBook().today.slice(0, 4));
  const [raising, setRaising] = useState<Series | null>(null);
  return (
    <Screen title={t("documents.numbers.title")} icon="numeric">
      <Text color="secondary">{t("documents.numbers.intro")}</Text>
      <QueryView query={series}>
        {(all) =>
          SIDES.map((side) => (
            <Section key={side} title={t(`documents.directions.${side}`)}>
              <Rows>
                {all
                  .filter((each) => each.side === side)
                  .map((each) => (
                    <Row
                      key={each.prefix}
                      icon={TYPE_ICONS[each.type]}
                      title={kindName(t, each)}
                      meta={format.code(numberOf(each, each.next))}
                      onPress={() => setRaising(each)}
                    />
                  ))}
              </Rows>
            </Section>
          ))
        }
      </QueryView>
      {raising && <RaiseSheet series={raising} onClose={() => setRaising(null)} />}
    </Screen>
  );
}

const schema = z.object({ next: rules.integer(1, HIGHEST_SEQUENCE) });

function RaiseSheet({ series, onClose }: { series: Series; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useAppForm(schema, { next: series.next });
  const typed = useWatch({ control: form.control, name: "next" }) ?? 0;
  const raise = useLedgerOperation(setNextNumber);

  async function save({ next }: z.output<typeof schema>): Promise<void> {
    await raise.run({ ...series, next });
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
        hint={typed > series.next ? t("documents.numbers.preview", { number }) : undefined}
      />
    </FormSheet>
  );
}
