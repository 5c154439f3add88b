import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { warehouseHoldings, type Holding } from "@/ledger/stock/holdings";
import {
  Amount,
  Button,
  Inline,
  QueryView,
  Row,
  Rows,
  Screen,
  Text,
  type PillProps,
} from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { WarehouseSheet } from "./components/WarehouseSheet";

export function WarehousesScreen(): ReactElement {
  const { t } = useTranslation();
  const holdings = useLedgerQuery(warehouseHoldings);
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title={t("shell.more.warehouses")}
      icon="warehouse"
      footer={
        <Inline>
          {(holdings.data?.length ?? 0) > 1 && (
            <Button
              variant="secondary"
              label={t("stock.kinds.transfer")}
              onPress={() => router.navigate("/stock/transfer")}
            />
          )}
          <Button label={t("stock.warehouses.add")} onPress={() => setAdding(true)} />
        </Inline>
      }
    >
      <QueryView query={holdings}>
        {(rows) => (
          <>
            <Rows>
              {rows.map((holding) => (
                <HoldingRow key={holding.id} {...holding} />
              ))}
            </Rows>
            <Text variant="meta">{t("stock.valuedAtPurchase")}</Text>
          </>
        )}
      </QueryView>
      {adding && <WarehouseSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function HoldingRow({ id, name, isDefault, inStock, negative, value }: Holding): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useShop();
  const pills: PillProps[] = [];
  if (isDefault) pills.push({ label: t("common.default"), tone: "accent" });
  if (negative > 0)
    pills.push({ label: t("stock.warehouses.belowZero", { count: negative }), tone: "danger" });
  return (
    <Row
      icon="warehouse"
      title={name}
      meta={t("stock.products", { count: inStock })}
      pill={pills}
      value={<Amount value={value} currency={baseCurrency} />}
      chevron
      onPress={() => router.navigate(`/warehouses/${id}`)}
    />
  );
}
