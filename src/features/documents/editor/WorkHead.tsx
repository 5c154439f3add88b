import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDays } from "@/ledger/dates/calendar";
import { LONGEST_NAME, LONGEST_NOTE } from "@/ledger/text/fields";
import { ContactPicker, WarehousePicker } from "@/shared/business/pickers";
import { dueDateLabel } from "@/shared/business/papers";
import { Button, Field, Inline, Input, Row, Rows, Sheet } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import type { Editing } from "./useWork";

/** Everything but the lines. */
export function WorkHead({ editing }: { editing: Editing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { kind, work, contact, change } = editing;
  const date = work.date ?? today;
  const dueLabel = dueDateLabel(t, kind.type);
  const byTerms = contact
    ? format.date(addDays(date, contact.paymentTermDays))
    : t("documents.editor.byTerms");
  const takesWalkIn = kind.type === "return" && kind.side === "sale";

  return (
    <>
      <ContactPicker
        side={kind.side}
        value={work.contactId}
        placeholder={takesWalkIn ? t("documents.walkIn") : undefined}
        onChange={({ id }) => change(() => ({ contactId: id }))}
        onClear={takesWalkIn ? () => change(() => ({ contactId: null })) : undefined}
      />
      <Inline minWidth={160}>
        <DateInput
          label={t("common.date")}
          value={date}
          max={kind.type === "return" ? today : null}
          onChange={(chosen) => change(() => ({ date: chosen }))}
        />
        {dueLabel !== null && (
          <DateInput
            label={dueLabel}
            value={work.dueDate}
            min={date}
            placeholder={kind.type === "invoice" ? byTerms : t("documents.editor.optional")}
            onChange={(dueDate) => change(() => ({ dueDate }))}
            onClear={() => change(() => ({ dueDate: null }))}
          />
        )}
      </Inline>
      <WarehousePicker value={work.warehouseId} onChange={({ id }) => change(() => ({ warehouseId: id }))} />
    </>
  );
}

/** The reference and notes are typed in a sheet, which stays above the keyboard however long the list is. */
export function WorkDetails({ editing: { kind, work, change } }: { editing: Editing }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Rows>
        <Row
          icon="note-text-outline"
          title={t("documents.editor.details")}
          meta={[work.reference, work.notes.split("\n", 1)[0]].filter(Boolean).join(" · ")}
          onPress={() => setOpen(true)}
        />
      </Rows>
      <Sheet
        visible={open}
        onClose={close}
        title={t("documents.editor.details")}
        footer={<Button label={t("common.done")} onPress={close} />}
      >
        <Field label={t("documents.reference")} hint={t(`documents.editor.referenceHints.${kind.side}`)}>
          <Input
            aria-label={t("documents.reference")}
            maxLength={LONGEST_NAME}
            value={work.reference}
            onChangeText={(reference) => change(() => ({ reference }))}
          />
        </Field>
        <Field label={t("documents.notes")} hint={t("documents.editor.notesHint")}>
          <Input
            multiline
            aria-label={t("documents.notes")}
            maxLength={LONGEST_NOTE}
            value={work.notes}
            onChangeText={(notes) => change(() => ({ notes }))}
          />
        </Field>
      </Sheet>
    </>
  );
}
