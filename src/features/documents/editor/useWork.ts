import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { contactById, type FoundContact } from "@/ledger/contacts/search";
import type { DocumentContent } from "@/ledger/documents/compose";
import { needsRate, type Kind } from "@/ledger/documents/model";
import { stockSign } from "@/ledger/documents/posting";
import { checkLineCount } from "@/ledger/documents/pricing";
import { editedDocumentWork, newDocumentWork } from "@/ledger/documents/unfinished";
import type { DocumentView } from "@/ledger/documents/view";
import { useLinesProblem, usePricedLines, type PricedLines } from "@/shared/business/lines";
import { useWarehouseChoice } from "@/shared/business/pickers";
import { useKeptWork, useLedgerQuery, useShop } from "@/shared/data";
import { BLANK_WORK, workOf, workSchema, type Work } from "./work";

export interface Editing {
  kind: Kind;
  /** Undefined for a new one. */
  stored: DocumentView | undefined;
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
  problem: unknown;
  /** It is a purchase in another currency. */
  asksRate: boolean;
  change: (update: (work: Work) => Partial<Work>) => void;
  discard: () => void;
  /** Gives `save` what the ledger takes, and shows what it throws. */
  submit: (save: (content: DocumentContent) => unknown, issues: boolean) => Promise<void>;
}

/** A document being typed, kept on the device at every change. It is new unless `stored` is given. */
export function useWork(kind: Kind, stored?: DocumentView): Editing {
  const { t } = useTranslation();
  const shop = useShop();
  const params = useLocalSearchParams<{ contactId?: string; work?: string }>();
  const [problem, setProblem] = useState<unknown>();
  const [workKind] = useState(() => ({
    schema: workSchema,
    ...(stored ? editedDocumentWork(stored.id) : newDocumentWork(params.work || randomUUID())),
    blank: stored ? workOf(stored) : { ...BLANK_WORK, ...kind, contactId: Number(params.contactId) || null },
    isWorthKeeping: ({ lines, reference, notes }: Work): boolean =>
      !!stored || lines.length > 0 || reference + notes !== "",
  }));
  const kept = useKeptWork(workKind);
  const work = kept.content;
  const client = useQueryClient();
  // The list and the document say that there is unsaved work, and read again when they are next shown.
  const outdateOthers = (): void => void client.invalidateQueries({ refetchType: "none" });

  const found = useLedgerQuery(contactById, work.contactId ?? 0);
  const contact = found.data ?? null;
  const { warehouse } = useWarehouseChoice(work.warehouseId);
  const { type, side } = kind;
  // The stock already lacks what a document that is being corrected took, so its screen warns of the difference.
  const hasMoved = stored?.state === "issued" && type !== "order";
  const priced = usePricedLines(work.lines, {
    side,
    contactId: contact?.id ?? null,
    currency: contact?.currency ?? shop.baseCurrency,
    pricesIncludeVat: side === "sale" && (stored ?? shop).pricesIncludeVat === 1,
    bill: work.bill,
    leavingWarehouseId: type !== "quote" && stockSign(kind) < 0 && !hasMoved ? warehouse?.id : undefined,
  });
  const linesProblem = useLinesProblem(priced);
  const { currency } = priced.pricing;
  const asksRate = side === "purchase" && type !== "return" && currency !== shop.baseCurrency;
  const pending = !priced.known || found.isPending || found.isPlaceholderData;
  // The lines are first drawn with their prices, and then stay while others are read.
  const [ready, setReady] = useState(false);
  if (!ready && kept.ready && (!pending || priced.retry)) setReady(true);

  async function submit(save: (content: DocumentContent) => unknown, issues: boolean): Promise<void> {
    const { inputs: lines, bill, totals } = priced;
    if (!lines) return setProblem(linesProblem ?? t("form.saveFailed"));
    const rate = asksRate ? work.rate : null;
    if (issues && !rate && totals && needsRate({ ...kind, ...totals, currency }, shop))
      return setProblem(t("stock.rate.required"));
    const content = {
      ...work,
      type,
      side,
      lines,
      bill,
      rate,
      contactId: contact?.id,
      warehouseId: warehouse?.id,
      date: work.date ?? undefined,
    };
    try {
      checkLineCount(lines);
      await save(content);
    } catch (error) {
      setProblem(error);
    }
  }

  return {
    kind,
    stored,
    asksRate,
    work,
    contact,
    warehouse,
    priced,
    problem,
    submit,
    ready,
    resumed: kept.resumed,
    pending,
    token: kept.token,
    discard() {
      kept.discard();
      outdateOthers();
    },
    change(update) {
      setProblem(undefined);
      // So that a browser's reload finds it again.
      if (!stored && !params.work) router.setParams({ work: workKind.key });
      kept.change((last) => ({ ...last, ...update(last) }));
      outdateOthers();
    },
  };
}
