import type { TFunction } from "i18next";
import { hasGoods, nextTypesOf, type FollowerType } from "@/ledger/documents/model";
import type { NextStep } from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import type { SheetAction } from "@/shared/components";
import { present } from "@/shared/print/model";
import { TYPE_ICONS } from "../labels";
import type { Steps } from "./useSteps";

export type Offered = SheetAction | false;

interface Setting {
  t: TFunction;
  step: NextStep | null;
  steps: Steps;
  /** A purchase in another currency, whose rate is asked for at each step. */
  asksRate: boolean;
  keepsStock: boolean;
  send: SheetAction;
  collect: Offered;
  edit: Offered;
}

export interface StepButtons {
  /** The main button first, and then those that stand beside it. */
  shown: SheetAction[];
  /** Ways on that are left to the menu. */
  rarer: SheetAction[];
}

/** The usual step of the chain is one tap, and the other ways are beside it. */
export function stepButtons(view: DocumentView, setting: Setting): StepButtons {
  const { t, step, steps, asksRate, send, collect, edit } = setting;
  const { type, side, contact } = view;
  const isSale = side === "sale";
  const toSend = view.unsent === 1 && view.state === "issued" && (isSale || type === "order") && send;
  const buttons = (shown: Offered[], rarer: Offered[] = []): StepButtons => ({
    shown: present(shown.some(Boolean) ? shown : [send]),
    rarer: present(rarer),
  });
  const converting = (
    to: FollowerType,
    label: string = t(`documents.view.convertTo.${to}`),
  ): SheetAction => ({
    icon: TYPE_ICONS[to],
    label,
    onPress: () => (asksRate && to !== "order" && type !== "invoice" ? steps.take(to) : steps.convert(to)),
  });
  const taking = (to: FollowerType, label: string): SheetAction => ({
    icon: TYPE_ICONS[to],
    label,
    onPress: () => steps.take(to),
  });
  const delivers = setting.keepsStock || hasGoods(view);

  if (!step) return buttons([type === "invoice" && toSend, collect]);
  const to = step.convertsTo;
  if (!to) return buttons([{ icon: "check", label: t("documents.view.issue"), onPress: steps.issue }, edit]);

  if (type === "invoice") {
    const deliver = converting("delivery");
    // A sale over the counter is complete in itself, and services have nothing to deliver unless they were ordered.
    const isBeside = !!contact && (delivers || view.chain.some((each) => each.type === "order"));
    const leads = isBeside && isSale && hasGoods(view) && !toSend;
    return buttons(leads ? [deliver, collect] : [toSend, collect, isBeside && deliver], [
      !isBeside && delivers && deliver,
    ]);
  }

  if (!isSale && type !== "quote") {
    const bill = taking("invoice", t("documents.view.enterBill"));
    const receive =
      type === "order" && delivers && taking("delivery", t("documents.take.titles.purchase.delivery"));
    return buttons([bill, toSend, receive, !asksRate && converting("invoice")]);
  }

  if (type === "quote") {
    const now = isSale
      ? converting("invoice", t("documents.view.invoiceNow"))
      : taking("invoice", t("documents.view.enterBill"));
    return buttons([converting("order"), toSend, now]);
  }
  if (type === "delivery") return buttons([converting(to), toSend]);

  const way = (each: FollowerType): SheetAction =>
    view.followed && each !== "order" ? converting(each, t(`documents.view.rest.${each}`)) : converting(each);
  const other = nextTypesOf(view).find((each) => each !== to && (delivers || each !== "delivery"));
  const beside =
    other === "delivery" && !view.followed
      ? converting(other, t("documents.view.deliverFirst"))
      : other && way(other);
  return buttons([way(to), taking(to, t("documents.view.inPart")), beside ?? false]);
}
