import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Movement } from "@/ledger/stock/history";
import { FittedText, Row, type IconName, type PillProps } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { BATCH_ICONS, useQuantityText } from "@/shared/business/stock";

const DOCUMENT_ICONS = {
  sale: "cart-outline",
  purchase: "truck-outline",
  delivery: "truck-delivery-outline",
  return: "keyboard-return",
  reversal: "undo",
} as const satisfies Record<string, IconName>;

interface MovementRowProps {
  movement: Movement;
  unit: string | null;
  showWarehouse: boolean;
}

export function MovementRow({ movement, unit, showWarehouse }: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plain, signed } = useQuantityText();
  const { qty, balance, batchKind, batchId, documentId, number, contactName, warehouseName } = movement;
  const reason = movement.reason as keyof typeof DOCUMENT_ICONS;
  const isReversal = reason === "reversal";
  const kind = isReversal ? null : batchKind;

  const namesWarehouse = showWarehouse || batchKind === "transfer" || movement.warehouseDeleted === 1;

  const pills: PillProps[] = [];
  if (movement.reversed && !isReversal)
    pills.push({ label: t(batchKind ? "stock.undone" : "documents.statuses.cancelled") });
  if (balance < 0) pills.push({ label: t("common.belowZero"), tone: "danger" });

  return (
    <Row
      icon={kind ? BATCH_ICONS[kind] : DOCUMENT_ICONS[reason]}
      tone={movement.reversed ? "neutral" : qty > 0 ? "success" : "accent"}
      title={kind ? t(`stock.kinds.${kind}`) : t(`stock.reasons.${reason}`)}
      meta={[number && format.code(number), contactName, namesWarehouse && warehouseName]
        .filter(Boolean)
        .join(" · ")}
      pill={pills}
      value={
        <FittedText variant="row" color={qty > 0 ? "success" : "text"}>
          {qty === 0 ? t("stock.count.matches") : signed(qty, unit)}
        </FittedText>
      }
      valueMeta={t("products.stockAfter", { qty: plain(balance) })}
      onPress={() => router.navigate(batchKind ? `/stock/${batchId}` : `/documents/${documentId}`)}
    />
  );
}
