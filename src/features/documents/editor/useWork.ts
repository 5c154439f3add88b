import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { contactById, type FoundContact } from "@/ledger/contacts/search";
import type { DocumentContent } from "@/ledger/documents/compose";
import type { Kind } from "@/ledger/documents/model";
import { stockSign } from "@/ledger/documents/posting";
import { checkLineCount } from "@/ledger/documents/pricing";
import { editedDocumentWork, newDocumentWork } from "@/ledger/documents/unfinished";
import type { DocumentView } from "@/ledger/documents/view";
import { useLinesProblem, usePricedLines, type PricedLines } from "@/shared/business/lines";
import { useWarehouseChoice } from "@/shared/business/pickers";
import { useKeptWork, useLedgerQuery, useShop } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { BLANK_WORK, workOf, workSchema, type Work } from "./work";

export interface Editing {
  kind: Kind;
  work: Work;
  ready: boolean;
  resumed: boolean;
  /** The chosen contact is being read, so the lines are not yet in their currency and cannot be saved. */
  pending: boolean;
  token: string;
  contact: FoundContact | null;
  warehouse: { id: number; name: string } | undefined;
  priced: PricedLines;
  /** Why the last try at saving failed. Any change clears it. */
  problem: string | undefined;
  change: (update: (work: Work) => Partial<Work>) => void;
  discard: () => void;
  /** Gives `save` what the ledger takes, and shows what it throws. */
  submit: (save: (content: DocumentContent) => unknown) => Promise<void>;
}

/** A document being typed, kept on the device at every change. It is new unless `stored` is given. */
export function useWork(kind: Kind, stored?: DocumentView): Editing {
  const { t } = useTranslation();
  const shop = useShop();
  const messageOf = useErrorMessage();
  const params = useLocalSearchParams<{ contactId?: string; work?: string }>();
  const [problem, setProblem] = useState<string>();
  const [workKind] = useState(() => ({
    schema: workSchema,
    ...(stored
      ? editedDocumentWork(stored.id)
      : newDocumentWork(params.work || `${kind.side} ${kind.type} ${params.contactId ?? ""}`)),
    blank: stored ? workOf(stored) : { ...BLANK_WORK, ...kind, contactId: Number(params.contactId) || null },
    isWorthKeeping: ({ lines, reference, notes }: Work): boolean =>
      !!stored || lines.length > 0 || reference + notes !== "",
  }));
  const kept = useKeptWork(workKind);
  const work = kept.content;

  const found = useLedgerQuery(contactById, work.contactId ?? 0);
  const contact = found.data ?? null;
  const { warehouse } = useWarehouseChoice(work.warehouseId);
  const { type, side } = kind;
  const priced = usePricedLines(work.lines, {
    side: side,
    contactId: contact?.id ?? null,
    currency: contact?.currency ?? shop.baseCurrency,
    pricesIncludeVat: side === "sale" && (stored ?? shop).pricesIncludeVat === 1,
    bill: work.bill,
    leavingWarehouseId: type !== "quote" && stockSign(kind) < 0 ? warehouse?.id : undefined,
  });
  const linesProblem = useLinesProblem(priced);

  async function submit(save: (content: DocumentContent) => unknown): Promise<void> {
    const { inputs: lines } = priced;
    if (!lines) return setProblem(linesProblem ?? t("form.saveFailed"));
    const content = {
      ...work,
      type,
      side,
      lines,
      contactId: contact?.id,
      warehouseId: warehouse?.id,
      date: work.date ?? undefined,
    };
    try {
      checkLineCount(lines);
      await save(content);
    } catch (error) {
      setProblem(messageOf(error));
    }
  }

  return {
    kind,
    work,
    contact,
    warehouse,
    priced,
    problem,
    submit,
    ready: kept.ready,
    resumed: kept.resumed,
    pending: !priced.known || found.isPending || found.isPlaceholderData,
    token: kept.token,
    discard: kept.discard,
    change(update) {
      setProblem(undefined);
      kept.change((last) => ({ ...last, ...update(last) }));
    },
  };
}
