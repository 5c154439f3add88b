import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { nextTypesOf } from "@/ledger/documents/model";
import type { DocumentView } from "@/ledger/documents/view";
import { kindName } from "@/shared/business/papers";
import { Inline, Segmented } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useOfferedKind } from "../offered";
import { PiecesHeading } from "../pieces/PiecesHeading";
import { ReferenceInput } from "../ReferenceInput";
import type { Taking } from "./useTaking";

export function TakeHead({ view, taking }: { view: DocumentView; taking: Taking }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const isOffered = useOfferedKind();
  const { typed, change } = taking;
  const date = typed.date ?? today;
  const ways = nextTypesOf(view).filter((type) => isOffered({ type }));
  return (
    <>
      {ways.length > 1 && (
        <Segmented
          label={t("common.type")}
          options={ways.map((type) => ({ value: type, label: kindName(t, { type, side: "sale" }) }))}
          value={typed.to}
          onChange={(to) => change({ to })}
        />
      )}
      {view.side === "purchase" && (
        <ReferenceInput
          document={{ ...view, type: typed.to }}
          value={typed.reference}
          onChange={(reference) => change({ reference })}
        />
      )}
      <Inline minWidth={160}>
        <DateInput
          label={t("common.date")}
          value={date}
          max={today}
          onChange={(chosen) => change({ date: chosen })}
        />
        {typed.to === "invoice" && (
          <DateInput
            label={t("collections.dueDate")}
            value={typed.dueDate}
            min={date}
            placeholder={t("documents.editor.byTerms")}
            onChange={(dueDate) => change({ dueDate })}
            onClear={() => change({ dueDate: null })}
          />
        )}
      </Inline>
      {view.type === "order" && (
        <PiecesHeading title={t(`documents.take.what.${view.side}`)} choosing={taking.choosing} />
      )}
    </>
  );
}
