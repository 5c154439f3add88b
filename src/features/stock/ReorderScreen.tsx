import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FoundContact } from "@/ledger/contacts/search";
import { lineFacts, type ProductFacts } from "@/ledger/documents/lineFacts";
import { createDocument } from "@/ledger/documents/operations";
import { NO_PRICE, type UnitPrice } from "@/ledger/money/unitPrice";
import { ONE_UNIT, type Quantity } from "@/ledger/money/units";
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

const qtyOf = ({ reorderQty }: Urgency): Quantity => reorderQty || ONE_UNIT;

/** Turns the low-stock list, as it was filtered, into a draft purchase order. */
export function ReorderScreen(): ReactElement {
  const { t } = useTranslation();
  const { plain } = useQuantityText();
  const book = useBook();
  const messageOf = useErrorMessage();
  const { baseCurrency } = useShop();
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

  async function order({ id: contactId, currency }: FoundContact): Promise<void> {
    // Product prices are in the base currency. In another, the last price with this supplier stands in.
    const abroad = currency !== baseCurrency;
    const { products: facts } = await lineFacts(book, {
      productIds: chosen.map(({ productId }) => productId),
      contactId: abroad ? contactId : null,
      side: "purchase",
      pricesIncludeVat: 0,
    });
    const priceOf = (product?: ProductFacts | null): UnitPrice | undefined =>
      abroad
        ? product?.lastPrices.find(({ packSize }) => packSize === null)?.unitPrice
        : product?.purchasePrice;
    const lines = chosen.map((product) => ({
      productId: product.productId,
      qty: qtyOf(product),
      unitPrice: priceOf(facts[product.productId]) ?? NO_PRICE,
    }));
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
            meta={t("pickers.inStock", { qty: plain(product.stock) })}
            pill={
              product.onOrder > 0 && {
                label: t("stock.reorder.onOrder", { qty: plain(product.onOrder) }),
                tone: "success",
              }
            }
            value={plain(qtyOf(product), product.unit)}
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
