import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { setListPrices, type PriceList } from "@/ledger/prices/lists";
import type { ProductOnList } from "@/ledger/prices/queries";
import { packPrice } from "@/ledger/products/packSizes";
import { useQuantityText } from "@/shared/business/stock";
import { Button } from "@/shared/components";
import { useLedgerOperation, useShop, useTrade } from "@/shared/data";
import { FormSheet, PriceField, rules, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";

const schema = z.object({ prices: z.array(rules.price().nullable()) });

interface ListPriceSheetProps {
  list: PriceList;
  product: ProductOnList;
  onClose: () => void;
}

/** What a product and each of its packs cost on a list. An empty field takes that price off the list. */
export function ListPriceSheet({ list, product, onClose }: ListPriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plain } = useQuantityText();
  const { baseCurrency, pricesIncludeVat } = useShop();
  const { usesVat } = useTrade();
  const measures = [
    {
      packId: null,
      label: t(pricesIncludeVat && usesVat ? "lines.priceWithVat" : "common.price"),
      usual: product.salePrice,
      price: product.listPrice,
    },
    ...product.packs.map((pack) => ({
      packId: pack.id,
      label: t("stock.packs.ofSize", { name: pack.name, size: plain(pack.size, product.unit) }),
      usual: packPrice(product, pack, "salePrice"),
      price: pack.listPrice ?? null,
    })),
  ];
  const form = useAppForm(schema, { prices: measures.map(({ price }) => price) });
  const setPrices = useLedgerOperation(setListPrices);
  const of = { listId: list.id, productId: product.id };

  async function save({ prices }: z.output<typeof schema>): Promise<void> {
    await setPrices.run({
      ...of,
      prices: prices.flatMap((price, at) => (price ? [{ packId: measures[at]?.packId, price }] : [])),
    });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={product.name}
      onSave={save}
      onClose={onClose}
      beside={
        measures.some(({ price }) => price) && (
          <Button
            variant="danger"
            label={t("common.remove")}
            onPress={() => setPrices.attempt({ ...of, prices: [] }, onClose)}
          />
        )
      }
    >
      {measures.map(({ packId, label, usual }, at) => (
        <PriceField
          key={packId}
          form={form}
          name={`prices.${at}`}
          label={label}
          hint={t("prices.usually", { price: format.money(usual, baseCurrency) })}
          currency={list.currency}
          autoFocus={at === 0}
          onSubmitEditing={() => void form.submit(save)()}
        />
      ))}
    </FormSheet>
  );
}
