import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { firstRepeatOf, INTERVALS, type Interval } from "@/ledger/documents/repeatDates";
import { repeatInvoice, stopRepeating } from "@/ledger/documents/repeats";
import type { DocumentView } from "@/ledger/documents/view";
import { Button, Inline, Text, toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { DateField, FormSheet, rules, Select, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";

const schema = z.object({
  every: z.enum(INTERVALS),
  nextDate: rules.date(),
  lastDate: rules.date().nullable(),
});

/** It is open while mounted. */
export function RepeatSheet({ view, onClose }: { view: DocumentView; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { repeat, issueDate } = view;
  const form = useAppForm(schema, {
    every: repeat?.every ?? "month",
    nextDate: repeat?.nextDate ?? firstRepeatOf(issueDate, "month", today),
    lastDate: repeat?.lastDate ?? null,
  });
  const [every, nextDate] = useWatch({ control: form.control, name: ["every", "nextDate"] });
  const repeating = useLedgerOperation(repeatInvoice);
  const stopping = useLedgerOperation(stopRepeating);

  function choose(interval: Interval): void {
    form.setValue("every", interval, { shouldDirty: true });
    if (!repeat && nextDate === firstRepeatOf(issueDate, every, today))
      form.setValue("nextDate", firstRepeatOf(issueDate, interval, today));
  }

  function done(message: string): void {
    onClose();
    toast(message);
  }

  return (
    <FormSheet
      form={form}
      title={t("documents.repeat.action")}
      onClose={onClose}
      onSave={async (setting) => {
        await repeating.run({ ...setting, invoiceId: view.id });
        done(t("documents.repeat.next", { date: format.date(setting.nextDate) }));
      }}
      beside={
        repeat && (
          <Button
            variant="danger"
            label={t("documents.repeat.stop")}
            onPress={() => stopping.attempt(repeat.id, () => done(t("documents.repeat.stopped")))}
          />
        )
      }
    >
      <Select
        label={t("documents.repeat.howOften")}
        options={INTERVALS.map((value) => ({ value, label: t(`documents.repeat.every.${value}`) }))}
        value={every}
        onChange={choose}
      />
      <Inline minWidth={160}>
        <DateField form={form} name="nextDate" label={t("documents.repeat.nextDate")} />
        <DateField
          optional
          form={form}
          name="lastDate"
          label={t("documents.repeat.lastDate")}
          placeholder={t("documents.repeat.noEnd")}
        />
      </Inline>
      <Text color="secondary">{t("documents.repeat.intro")}</Text>
    </FormSheet>
  );
}
