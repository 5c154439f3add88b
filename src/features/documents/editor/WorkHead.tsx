import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDays, type IsoDate } from "@/ledger/dates/calendar";
import type { Kind } from "@/ledger/documents/model";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { ContactPicker, WarehousePicker } from "@/shared/business/pickers";
import { dueDateLabel } from "@/shared/business/papers";
import { Button, Field, Inline, Input, Row, Rows, Sheet } from "@/shared/components";
import { useBook, useTrade } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { ReferenceInput } from "../ReferenceInput";
import type { Editing } from "./useWork";

/** A supplier's number is asked for in plain view. */
const isBill = ({ side, type }: Kind): boolean => side === "purchase" && type === "invoice";

/** As much of a note as its row shows. */
const NOTE_SHOWN = 60;

function WorkReference({ editing: { kind, stored, work, change } }: { editing: Editing }): ReactElement {
  return (
    <ReferenceInput
      document={{ ...kind, id: stored?.id, contactId: work.contactId }}
      value={work.reference}
      onChange={(reference) => change(() => ({ reference }))}
    />
  );
}

/** Everything but the lines. */
export function WorkHead({ editing }: { editing: Editing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { keepsStock } = useTrade();
  const { kind, stored, work, contact, change } = editing;
  const date = work.date ?? today;
  const dueLabel = dueDateLabel(t, kind.type);
  const byTerms = contact
    ? format.date(addDays(date, contact.paymentTermDays))
    : t("documents.editor.byTerms");
  const takesWalkIn = stored ? stored.contactId === null : kind.type === "return" && kind.side === "sale";
  const isCorrection = stored?.state === "issued" && (kind.type === "invoice" || kind.type === "delivery");

  /** An invoice that is corrected to another day falls due by the terms again, unless its due date was changed too. */
  function changeDate(chosen: IsoDate): void {
    const followsDate = isCorrection && work.dueDate === stored.dueDate;
    change(() => ({ date: chosen, ...(followsDate && { dueDate: null }) }));
  }

  return (
    <>
      <ContactPicker
        side={kind.side}
        value={work.contactId}
        placeholder={takesWalkIn ? t("documents.walkIn") : undefined}
        onChange={({ id, currency }) =>
          change(({ rate }) => ({ contactId: id, rate: currency === contact?.currency ? rate : null }))
        }
        onClear={takesWalkIn ? () => change(() => ({ contactId: null })) : undefined}
      />
      <Inline minWidth={160}>
        <DateInput
          label={t("common.date")}
          value={date}
          max={kind.type === "return" || stored?.state === "issued" ? today : null}
          onChange={changeDate}
        />
        {dueLabel !== null && !(takesWalkIn && !contact) && (
          <DateInput
            label={dueLabel}
            value={work.dueDate}
            min={date}
            placeholder={kind.type === "invoice" ? byTerms : t("common.optional")}
            onChange={(dueDate) => change(() => ({ dueDate }))}
            onClear={() => change(() => ({ dueDate: null }))}
          />
        )}
      </Inline>
      {isBill(kind) && <WorkReference editing={editing} />}
      {keepsStock && (
        <WarehousePicker
          value={work.warehouseId}
          onChange={({ id }) => change(() => ({ warehouseId: id }))}
        />
      )}
    </>
  );
}

/** The reference and notes are typed in a sheet, which stays above the keyboard however long the list is. */
export function WorkDetails({ editing }: { editing: Editing }): ReactElement {
  const { t } = useTranslation();
  const { kind, work, change } = editing;
  const title = t(isBill(kind) ? "documents.notes" : "documents.editor.details");
  const letters = [...work.notes.trim().replace(/\s+/g, " ")];
  const note = letters.slice(0, NOTE_SHOWN).join("") + (letters.length > NOTE_SHOWN ? "…" : "");
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Rows>
        <Row
          icon="note-text-outline"
          title={title}
          meta={[!isBill(kind) && work.reference, note].filter(Boolean).join(" · ")}
          onPress={() => setOpen(true)}
        />
      </Rows>
      <Sheet
        visible={open}
        onClose={close}
        title={title}
        footer={<Button label={t("common.done")} onPress={close} />}
      >
        {!isBill(kind) && <WorkReference editing={editing} />}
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
