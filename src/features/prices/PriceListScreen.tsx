import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deletePriceList } from "@/ledger/prices/lists";
import {
  priceListDetail,
  productsOnList,
  type ListDetail,
  type ProductOnList,
} from "@/ledger/prices/queries";
import { ListSheet, useListSummary } from "@/shared/business/prices";
import {
  ActionSheet,
  Amount,
  LoadingScreen,
  PagedList,
  Row,
  Rows,
  Screen,
  SearchBar,
  Segmented,
  Text,
} from "@/shared/components";
import { useDeletion, useLedgerPages, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { CustomersSheet } from "./components/CustomersSheet";
import { ListPriceSheet } from "./components/ListPriceSheet";

export function PriceListScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useLedgerQuery(priceListDetail, Number(useLocalSearchParams<{ id: string }>().id));
  if (list.data && !list.error) return <LoadedList list={list.data} />;
  return <LoadingScreen title={t("prices.lists.one")} query={{ ...list, data: undefined }} />;
}

const MOST_NAMED = 3;

function LoadedList({ list }: { list: ListDetail }): ReactElement {
  const { t } = useTranslation();
  const summaryOf = useListSummary();
  const { id, name, contactId, customers, groupName, priceCount } = list;
  const isGroup = contactId === null;
  const [text, setText] = useState("");
  const [all, setAll] = useState(priceCount === 0);
  const [sheet, setSheet] = useState<"menu" | "edit" | "customers" | null>(null);
  const [pricing, setPricing] = useState<ProductOnList>();
  const products = useLedgerPages(productsOnList, { listId: id, text, all });
  const remove = useDeletion(deletePriceList, "/prices");

  const header = !text.trim() && (
    <>
      {isGroup ? (
        <Rows>
          <Row
            icon="account-group-outline"
            title={t("prices.lists.customerCount", { count: customers.length })}
            meta={
              customers
                .slice(0, MOST_NAMED)
                .map((customer) => customer.name)
                .join(" · ") || t("prices.lists.giveIt")
            }
            onPress={() => setSheet("customers")}
          />
        </Rows>
      ) : (
        <Text color="secondary">
          {groupName ? t("prices.lists.restFromGroup", { name: groupName }) : t("prices.lists.restAsUsual")}
        </Text>
      )}
      <Segmented
        label={t("shell.tabs.products")}
        options={[
          { value: false, label: t("prices.lists.listed") },
          { value: true, label: t("prices.lists.allProducts") },
        ]}
        value={all}
        onChange={setAll}
      />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={summaryOf(list)}
      scroll={false}
      actions={[{ icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setSheet("menu") }]}
      toolbar={<SearchBar value={text} onChangeText={setText} />}
    >
      <PagedList
        query={products}
        keyOf={(product) => product.id}
        renderRow={(product) => <ListedRow {...{ list, product }} onPress={() => setPricing(product)} />}
        header={header}
        empty={
          <Text color="secondary">
            {t(text.trim() ? "common.noMatches" : all ? "products.none.yet" : "prices.lists.noPrices")}
          </Text>
        }
      />
      {sheet === "menu" && (
        <ActionSheet
          visible
          title={name}
          onClose={() => setSheet(null)}
          actions={[
            isGroup && {
              icon: "pencil-outline",
              label: t("prices.lists.edit"),
              onPress: () => setSheet("edit"),
            },
            priceCount > 0 && {
              icon: "trending-up",
              label: t("prices.change.title"),
              onPress: () => router.navigate(`/prices/change?listId=${id}`),
            },
            {
              icon: "delete-outline",
              label: t("prices.lists.delete"),
              destructive: true,
              onPress: () =>
                void remove(id, {
                  title: t("prices.lists.deleteQuestion"),
                  message: t("prices.lists.deleteHint"),
                  done: t("prices.lists.deleted"),
                }),
            },
          ]}
        />
      )}
      {sheet === "edit" && <ListSheet list={list} onClose={() => setSheet(null)} />}
      {sheet === "customers" && <CustomersSheet list={list} onClose={() => setSheet(null)} />}
      {pricing && <ListPriceSheet list={list} product={pricing} onClose={() => setPricing(undefined)} />}
    </Screen>
  );
}

function ListedRow({
  list,
  product,
  onPress,
}: {
  list: ListDetail;
  product: ProductOnList;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { currency } = list;
  const ofPacks = product.packs.flatMap(({ name, listPrice }) =>
    listPrice ? [t("form.labelled", { label: name, value: format.money(listPrice, currency) })] : [],
  );
  return (
    <Row
      title={product.name}
      meta={[t("prices.usually", { price: format.money(product.salePrice, baseCurrency) }), ...ofPacks].join(
        " · ",
      )}
      value={
        product.listPrice !== null && <Amount color="accent" value={product.listPrice} currency={currency} />
      }
      onPress={onPress}
    />
  );
}
