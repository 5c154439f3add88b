import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FoundContact } from "@/ledger/contacts/search";
import { lastPriceOf, lineFacts } from "@/ledger/documents/lineFacts";
import { createDocument } from "@/ledger/documents/operations";
import { termsFor, usualPrice } from "@/ledger/documents/pricing";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { asOrdered } from "@/ledger/products/packSizes";
import { lowStock, type Urgency } from "@/ledger/stock/low";
import { ContactSheet } from "@/shared/business/pickers";
import { useQuantityText } from "@/shared/business/stock";
import {
  Button,
  CheckboxRow,
  EmptyState,
  PagedList,
  Screen,
  Section,
  Text,
  toast,
} from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerPages, useShop } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";

/** Turns the low-stock list, as it was filtered, into a draft purchase order. */
export function ReorderScreen(): ReactElement {
  const { t } = useTranslation();
  const { inPacks, toOrder } = useQuantityText();
  const book = useBook();
  const messageOf = useErrorMessage();
  const shop = useShop();
  const params = useLocalSearchParams<{ text?: string; category?: string; warehouseId?: string }>();
  const warehouseId = Number(params.warehouseId) || undefined;
  const low = useLedgerPages(lowStock, { text: params.text, category: params.category || null, warehouseId });
  const create = useLedgerOperation(createDocument);
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const [choosingSupplier, setChoosingSupplier] = useState(false);

  const products = low.firstPage?.ranking.products ?? [];
  const isTicked = ({ productId, reorderQty }: Urgency): boolean => ticks[productId] ?? reorderQty > 0;
  const chosen = products.filter(isTicked);
  const tickAll = (ticked: boolean): void =>
    setTicks(Object.fromEntries(products.map(({ productId }) => [productId, ticked])));

  async function order({ id: contactId }: FoundContact): Promise<void> {
    const { contact, products: facts } = await lineFacts(book, {
      productIds: chosen.map(({ productId }) => productId),
      contactId,
      side: "purchase",
      pricesIncludeVat: 0,
    });
    const terms = termsFor(shop, "purchase", contact);
    const lines = chosen.flatMap(({ productId, reorderQty }) => {
      const product = facts[productId];
      if (!product) return [];
      const { qty, pack } = asOrdered(reorderQty, product.packs);
      // Product prices are in the base currency. In another, the last price with this supplier stands in.
      const price = usualPrice(product, pack, terms) ?? lastPriceOf(product, pack);
      return [{ productId, qty, pack, unitPrice: price?.unitPrice ?? NO_PRICE }];
    });
    const id = await create.run({
      type: "order",
      side: "purchase",
      draft: true,
      contactId,
      warehouseId,
      lines,
    });
    const unpriced = lines.filter(({ unitPrice }) => unitPrice === NO_PRICE).length;
    if (unpriced > 0) toast(t("stock.reorder.unpriced", { count: unpriced }));
    router.replace(`/documents/${id}/edit`);
  }

  return (
    <Screen
      title={t("stock.reorder.title")}
      icon="cart-arrow-down"
      scroll={false}
      footer={
        <Button
          label={t("stock.reorder.chooseSupplier")}
          disabled={chosen.length === 0}
          busy={create.busy}
          onPress={() => setChoosingSupplier(true)}
        />
      }
    >
      <PagedList
        query={low}
        keyOf={({ id }) => id}
        renderRow={(product) => (
          <CheckboxRow
            title={product.name}
            meta={t("stock.levels.enough", { qty: inPacks(product.stock, product) })}
            pill={
              product.onOrder > 0 && {
                label: t("stock.reorder.onOrder", { qty: inPacks(product.onOrder, product) }),
                tone: "success",
              }
            }
            value={toOrder(product.reorderQty, product)}
            checked={isTicked(product)}
            onChange={(ticked) => setTicks({ ...ticks, [product.id]: ticked })}
          />
        )}
        header={
          products.length > 0 && (
            <>
              <Text color="secondary">{t("stock.reorder.hint")}</Text>
              <Section
                title={t("stock.products", { count: chosen.length })}
                action={{
                  label: t(chosen.length > 0 ? "common.clear" : "common.all"),
                  onPress: () => tickAll(chosen.length === 0),
                }}
              />
            </>
          )
        }
        empty={<EmptyState icon="check-circle-outline" tone="success" title={t("products.none.low")} />}
      />
      <ContactSheet
        visible={choosingSupplier}
        onClose={() => setChoosingSupplier(false)}
        title={t("common.supplier")}
        side="purchase"
        onPick={(supplier) =>
          void order(supplier).catch((error) => toast(messageOf(error), { tone: "error" }))
        }
      />
    </Screen>
  );
}
