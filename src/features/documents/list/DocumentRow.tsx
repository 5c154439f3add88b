import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedDocument } from "@/ledger/documents/listed";
import { kindName } from "@/shared/business/papers";
import { Amount, Row } from "@/shared/components";
import { useBook } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { statusPills, TYPE_ICONS } from "../labels";

export function DocumentRow({ document }: { document: ListedDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { id, type, state, number, open, total, currency } = document;
  return (
    <Row
      icon={TYPE_ICONS[type]}
      tone={document.side === "sale" ? "accent" : "neutral"}
      title={document.contactName ?? t("documents.walkIn")}
      meta={[number && format.code(number), kindName(t, document)].filter(Boolean).join(" · ")}
      pill={statusPills(t, document, today)}
      value={<Amount value={total} currency={currency} struck={state === "cancelled"} />}
      valueMeta={
        open > 0 && open < total
          ? t("documents.list.open", { amount: format.money(open, currency) })
          : undefined
      }
      onPress={() => router.navigate(`/documents/${id}`)}
    />
  );
}
