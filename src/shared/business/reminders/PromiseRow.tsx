import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { addDays, type IsoDate } from "@/ledger/dates/calendar";
import { recordPromise, removePromise } from "@/ledger/reminders/promises";
import { Button, Chip, Inline, Row, Text } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { DateField, FormSheet, rules, useAppForm } from "@/shared/form";
import { usePromisePill } from "./usePromisePill";

interface PromiseProps {
  contactId: number;
  promisedFor: IsoDate | null;
}

/** Shows a customer's promise to pay, and sets, moves or removes it. */
export function PromiseRow({ contactId, promisedFor }: PromiseProps): ReactElement {
  const { t } = useTranslation();
  const pill = usePromisePill(promisedFor);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="calendar-clock-outline"
        title={t("reminders.promise.title")}
        meta={pill ? null : t("reminders.promise.none")}
        pill={pill}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PromiseSheet contactId={contactId} promisedFor={promisedFor} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const USUAL_DAYS = [1, 3, 7, 14];
const schema = z.object({ date: rules.date() });

function PromiseSheet({
  contactId,
  promisedFor,
  onClose,
}: PromiseProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const record = useLedgerOperation(recordPromise);
  const remove = useLedgerOperation(removePromise);
  const form = useAppForm(schema, { date: promisedFor && promisedFor >= today ? promisedFor : null });
  return (
    <FormSheet
      form={form}
      title={t("reminders.promise.title")}
      onClose={onClose}
      onSave={({ date }) => record.run({ contactId, date }).then(onClose)}
      beside={
        promisedFor !== null && (
          <Button
            variant="danger"
            label={t("common.remove")}
            onPress={() => remove.attempt(contactId, onClose)}
          />
        )
      }
    >
      <Text color="secondary">{t("reminders.promise.hint")}</Text>
      <Inline minWidth={110}>
        {USUAL_DAYS.map((count) => (
          <Chip
            key={count}
            label={t("reminders.promise.inDays", { count })}
            onPress={() =>
              form.setValue("date", addDays(today, count), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Inline>
      <DateField form={form} name="date" label={t("common.date")} min={today} />
    </FormSheet>
  );
}
