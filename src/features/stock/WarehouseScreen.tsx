import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listProducts } from "@/ledger/products/list";
import { discardCount } from "@/ledger/stock/counting";
import { openCounts } from "@/ledger/stock/openCounts";
import { warehouseHoldings, type Holding } from "@/ledger/stock/holdings";
import { deleteWarehouse, setDefaultWarehouse } from "@/ledger/stock/warehouses";
import {
  ActionSheet,
  Amount,
  Button,
  Card,
  confirm,
  EmptyState,
  Inline,
  PagedList,
  QueryView,
  Screen,
  SearchBar,
  Summary,
  toast,
} from "@/shared/components";
import { useDeletion, useLedgerOperation, useLedgerPages, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { ProductRow } from "@/shared/business/stock";
import { WarehouseSheet } from "./components/WarehouseSheet";

export function WarehouseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const holdings = useLedgerQuery(warehouseHoldings);
  const holding = holdings.data?.find((each) => each.id === Number(id));
  if (holding) return <LoadedWarehouse holding={holding} />;
  return (
    <Screen title={t("common.warehouse")}>
      <QueryView query={holdings}>
        {() => <EmptyState icon="warehouse" tone="neutral" title={t("refusals.notFound")} />}
      </QueryView>
    </Screen>
  );
}

function LoadedWarehouse({ holding }: { holding: Holding }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { id, name, isDefault, inStock, negative, value } = holding;
  const [text, setText] = useState("");
  const [sheet, setSheet] = useState<"menu" | "rename" | null>(null);
  const products = useLedgerPages(listProducts, { warehouseId: id, text });
  const makeDefault = useLedgerOperation(setDefaultWarehouse);
  const discard = useLedgerOperation(discardCount);
  const { data: counts } = useLedgerQuery(openCounts);
  const remove = useDeletion(deleteWarehouse, "/warehouses");
  const isEmpty = inStock + negative === 0;

  async function askToDelete(): Promise<void> {
    if (!isEmpty) return toast(t("refusals.warehouseNotEmpty"), { tone: "error" });
    const askAndDelete = (): void =>
      void remove(id, {
        title: t("common.deleteQuestion", { name }),
        message: t("stock.warehouses.deleteHint"),
        done: t("common.deleted", { name }),
      });
    const count = counts?.find(({ warehouseId }) => warehouseId === id)?.productCount;
    if (!count) return askAndDelete();
    const question = {
      title: t("refusals.beingCounted"),
      message: t("stock.warehouses.countHint", { count }),
    };
    if (await confirm({ ...question, confirmLabel: t("stock.count.discard"), destructive: true }))
      discard.attempt(id, askAndDelete);
  }

  const figures = [
    { caption: t("shell.tabs.products"), value: format.count(inStock) },
    ...(negative > 0 ? [{ caption: t("common.belowZero"), value: format.count(negative) }] : []),
    {
      caption: t("stock.warehouses.value"),
      value: <Amount variant="figure" value={value} currency={baseCurrency} />,
    },
  ];

  return (
    <Screen
      title={name}
      subtitle={isDefault ? t("common.default") : undefined}
      scroll={false}
      actions={[{ icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setSheet("menu") }]}
      toolbar={
        !isEmpty && <SearchBar label={t("pickers.searchProducts")} value={text} onChangeText={setText} />
      }
      footer={
        <Inline>
          <Button
            variant="secondary"
            label={t("stock.kinds.transfer")}
            onPress={() => router.navigate(isEmpty ? "/stock/transfer" : `/stock/transfer?warehouseId=${id}`)}
          />
          <Button
            label={t("stock.kinds.count")}
            onPress={() => router.navigate(`/stock/count?warehouseId=${id}`)}
          />
        </Inline>
      }
    >
      <PagedList
        query={products}
        keyOf={(product) => product.id}
        renderRow={(product) => (
          <ProductRow product={product} onPress={() => router.navigate(`/products/${product.id}`)} />
        )}
        header={
          <Card>
            <Summary figures={figures} />
          </Card>
        }
        empty={
          isEmpty ? (
            <EmptyState
              icon="warehouse"
              title={t("stock.warehouses.empty")}
              action={{
                variant: "secondary",
                label: t("stock.kinds.entry"),
                onPress: () => router.navigate(`/stock/entry?warehouseId=${id}`),
              }}
            />
          ) : (
            <EmptyState icon="magnify" title={t("common.noMatches")} />
          )
        }
      />
      <ActionSheet
        visible={sheet === "menu"}
        onClose={() => setSheet(null)}
        title={name}
        actions={[
          { icon: "pencil-outline", label: t("stock.warehouses.rename"), onPress: () => setSheet("rename") },
          !isDefault && {
            icon: "star-outline",
            label: t("common.makeDefault"),
            hint: t("stock.warehouses.defaultHint"),
            onPress: () => makeDefault.attempt(id, () => toast(t("common.saved"))),
          },
          !isDefault && {
            icon: "delete-outline",
            label: t("common.delete"),
            destructive: true,
            onPress: () => void askToDelete(),
          },
        ]}
      />
      {sheet === "rename" && <WarehouseSheet warehouse={holding} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
