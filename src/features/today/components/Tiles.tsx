import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TodayFigures } from "@/ledger/today/queries";
import type { Held } from "@/ledger/today/trend";
import { Amount, FittedText, Inline, Text } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { baseFirst } from "../baseFirst";
import { Tile } from "./Tile";

/** What is in hand, owed and waiting. A trade sees only the tiles that it has a use for. */
export function Tiles({ figures }: { figures: TodayFigures }): ReactElement {
  const { t } = useTranslation();
  const { keepsStock } = useTrade();
  const { lowStock, pendingOrders, hasProducts, hasContacts, money, payables } = figures;
  return (
    <Inline>
      {keepsStock && (
        <Tile
          area="stock"
          icon="package-variant"
          title={t("stock.low")}
          href={hasProducts ? "/products?filter=low" : "/products/new"}
        >
          <Count count={lowStock} prompt={!hasProducts && t("today.addProduct")} />
        </Tile>
      )}
      {(keepsStock || pendingOrders > 0) && (
        <Tile
          area="documents"
          icon="clipboard-clock-outline"
          title={t("documents.statuses.pending")}
          href={hasContacts ? "/documents?status=pending" : "/contacts/new?type=customer"}
        >
          <Count count={pendingOrders} prompt={!hasContacts && t("today.addForOrders")} />
        </Tile>
      )}
      <Tile area="money" icon="wallet-outline" title={t("accounts.totalHeld")} href="/accounts">
        <Amounts totals={money} />
      </Tile>
      {payables.length > 0 && (
        <Tile
          area="more"
          icon="truck-outline"
          title={t("today.owedToSuppliers")}
          href="/collections?side=purchase"
        >
          <Amounts totals={payables.map(({ currency, open }) => ({ currency, amount: open }))} />
        </Tile>
      )}
    </Inline>
  );
}

/** A prompt takes the count's place in an empty book. */
function Count({ count, prompt }: { count: number; prompt: string | false }): ReactElement {
  const format = useFormat();
  return prompt ? (
    <Text variant="label" color="accent">
      {prompt}
    </Text>
  ) : (
    <FittedText variant="figure" color={count > 0 ? "accent" : "secondary"}>
      {format.count(count)}
    </FittedText>
  );
}

function Amounts({ totals }: { totals: readonly Held[] }): ReactElement[] {
  return baseFirst(totals, useShop().baseCurrency)
    .filter(({ amount }, at) => at === 0 || amount !== 0)
    .map(({ currency, amount }, at) => (
      <Amount
        key={currency}
        variant={at === 0 ? "figure" : "row"}
        color={amount < 0 ? "danger" : "text"}
        value={amount}
        currency={currency}
      />
    ));
}
