import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { updateProduct } from "@/ledger/products/operations";
import { productsBehind, type Behind, type ProductBehind, type SumOfProducts } from "@/ledger/reports/behind";
import { Amount, Banner, EmptyState, PagedList, Row } from "@/shared/components";
import { useLedgerOperation, useLedgerPages, useShop, useTrade } from "@/shared/data";
import { FormSheet, PriceField, rules, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { i18n } from "@/shared/i18n";

export function ProductsBehind(behind: Behind<SumOfProducts>): ReactElement {
  const { t } = useTranslation();
  const query = useLedgerPages(productsBehind, behind);
  const [costing, setCosting] = useState<ProductBehind | null>(null);
  const lacksCosts = behind.figure === "uncosted";
  return (
    <>
      <PagedList
        query={query}
        keyOf={({ productId }) => productId}
        header={lacksCosts && !!query.data?.length && <Banner message={t("reports.costs.hint")} />}
        renderRow={(product) => (
          <Row
            title={product.name}
            value={<Amount value={product.amount} currency={behind.currency} />}
            onPress={() =>
              lacksCosts ? setCosting(product) : router.navigate(`/products/${product.productId}`)
            }
          />
        )}
        empty={
          lacksCosts ? (
            <EmptyState icon="check-circle-outline" tone="success" title={t("reports.costs.allKnown")} />
          ) : (
            <EmptyState icon="file-search-outline" title={t("reports.nothingBehind")} />
          )
        }
      />
      {costing && <CostSheet product={costing} onClose={() => setCosting(null)} />}
    </>
  );
}

const costSchema = z.object({
  purchasePrice: rules
    .price()
    .refine((price) => price !== NO_PRICE, { error: () => i18n.t("refusals.mustBePositive") }),
});

function CostSheet({ product, onClose }: { product: ProductBehind; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { usesVat } = useTrade();
  const update = useLedgerOperation(updateProduct);
  const form = useAppForm(costSchema, { purchasePrice: null });
  const { productId: id, name, unit, salePrice } = product;
  return (
    <FormSheet
      form={form}
      title={name}
      onClose={onClose}
      onSave={(cost) => update.run({ ...cost, id }).then(onClose)}
    >
      <PriceField
        form={form}
        name="purchasePrice"
        autoFocus
        currency={baseCurrency}
        label={[t(usesVat ? "reports.costs.withoutVat" : "products.purchasePrice"), unit]
          .filter(Boolean)
          .join(" · ")}
        hint={t("reports.inventory.sellsFor", { amount: format.money(salePrice, baseCurrency) })}
      />
    </FormSheet>
  );
}
