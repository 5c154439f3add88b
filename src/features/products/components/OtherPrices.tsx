import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ProductDetail } from "@/ledger/products/detail";
import { Amount, Row, Rows, Section } from "@/shared/components";
import { PackRow } from "./PackRow";

/** What a product's packs sell for, and what it costs on the price lists. */
export function OtherPrices({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { packs, listPrices } = product;
  return (
    <>
      {packs.length > 0 && (
        <Section title={t("products.packs.title")}>
          <Rows>
            {packs.map((pack) => (
              <PackRow key={pack.id} {...{ pack, product }} />
            ))}
          </Rows>
        </Section>
      )}
      {listPrices.length > 0 && (
        <Section
          title={t("prices.lists.title")}
          action={{ label: t("common.all"), onPress: () => router.navigate("/prices") }}
        >
          <Rows>
            {listPrices.map(({ listId, name, packId, price, currency }) => (
              <Row
                key={`${listId} ${packId}`}
                title={name}
                meta={packs.find(({ id }) => id === packId)?.name}
                value={<Amount value={price} currency={currency} />}
                onPress={() => router.navigate(`/prices/${listId}`)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
