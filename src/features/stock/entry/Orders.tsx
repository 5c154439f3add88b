import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Source } from "@/ledger/documents/pieces";
import { awaitedOrders, orderToReceive, stillToCome } from "@/ledger/stock/orders";
import { linesFromDocument } from "@/shared/business/lines";
import { Button, IconButton, Row, Rows, SwitchRow, toast } from "@/shared/components";
import { useBook, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import type { MovingWork } from "../moving/useMoving";
import type { StockEntryWork } from "./work";

type Work = Pick<MovingWork<StockEntryWork>, "content" | "set">;

function useOrderName(): (order: { number: string | null }) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ number }) => (number ? format.code(number) : t("stock.entry.draftOrder"));
}

/** The supplier's open orders, or before anything is typed those of all suppliers. */
export function AwaitedOrders({ work: { content, set } }: { work: Work }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useOrderName();
  const book = useBook();
  const { supplierId, lines } = content;
  const enabled = supplierId !== null || lines.length === 0;
  const { data: orders = [] } = useLedgerQuery(awaitedOrders, supplierId, { enabled, keepPrevious: false });
  if (!enabled || orders.length === 0) return null;

  /** Lines that were typed first are what came. Otherwise it starts from all that is awaited. */
  function receive(order: Source): void {
    set({
      orderId: order.id,
      supplierId: order.contactId,
      rate: order.rate ?? content.rate,
      givesUpRest: false,
      ...(lines.length === 0 && {
        lines: linesFromDocument(stillToCome(order), order.currency, true),
        warehouseId: order.warehouseId,
      }),
    });
  }

  return (
    <Rows testID="awaited-orders">
      {orders.map((order) => (
        <Row
          key={order.id}
          title={supplierId === null ? order.supplierName : nameOf(order)}
          meta={[
            supplierId === null && nameOf(order),
            format.shortDate(order.date),
            format.money(order.total, order.currency),
          ]
            .filter(Boolean)
            .join(" · ")}
          action={
            <Button
              compact
              variant="secondary"
              label={t("stock.entry.receive")}
              onPress={() =>
                void orderToReceive(book, order.id).then(receive, () =>
                  toast(t("shell.loadFailed"), { tone: "error" }),
                )
              }
            />
          }
        />
      ))}
    </Rows>
  );
}

/** What leaves a stock entry with its order. Charges such as freight are not goods, so they go too. */
export const withoutOrder = (
  { lines }: StockEntryWork,
  order: Source | undefined,
): Partial<StockEntryWork> => ({
  orderId: null,
  lines: lines.filter(
    ({ productId }) =>
      productId !== null && !order?.lines.some((line) => line.productId === productId && !line.isGoods),
  ),
});

/** The order that is being received, and what becomes of the rest of it. */
export function ReceivedOrder({
  work: { content, set },
  order,
  waiting,
}: {
  work: Work;
  order: Source;
  waiting: number;
}): ReactElement {
  const { t } = useTranslation();
  const nameOf = useOrderName();
  return (
    <Rows>
      <Row
        icon="clipboard-text-outline"
        title={nameOf(order)}
        meta={
          waiting > 0 && !content.givesUpRest
            ? t("stock.entry.stillAwaited", { count: waiting })
            : t("stock.entry.endsOrder")
        }
        action={
          <IconButton
            icon="close"
            label={t("stock.entry.notThisOrder")}
            onPress={() => set(withoutOrder(content, order))}
          />
        }
      />
      {waiting > 0 && (
        <SwitchRow
          title={t("stock.entry.givesUpRest")}
          checked={content.givesUpRest}
          onChange={(givesUpRest) => set({ givesUpRest })}
        />
      )}
    </Rows>
  );
}
