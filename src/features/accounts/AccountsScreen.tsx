import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Account } from "@/ledger/accounts/model";
import { allAccounts } from "@/ledger/accounts/queries";
import { sumOf } from "@/ledger/money/units";
import {
  Amount,
  Card,
  QueryView,
  Row,
  Rows,
  Screen,
  Section,
  Text,
  type PillProps,
} from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { MoneyButtons } from "./components/MoneyButtons";
import { COUNT_ICONS, KIND_ICONS } from "./components/look";

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const accounts = useLedgerQuery(allAccounts);
  return (
    <Screen title={t("shell.more.accounts")} icon="wallet-outline" footer={<MoneyButtons />}>
      <QueryView query={accounts}>{(all) => <Overview accounts={all} />}</QueryView>
    </Screen>
  );
}

function Overview({ accounts }: { accounts: Account[] }): ReactElement {
  const { t } = useTranslation();
  const open = accounts.filter(({ archived }) => !archived);
  const archived = accounts.filter((account) => account.archived);
  const currencies = [...new Set(open.map(({ currency }) => currency))];
  return (
    <>
      <Card>
        <View accessible role="group">
          <Text variant="caption">{t("accounts.totalHeld")}</Text>
          {currencies.map((currency, at) => (
            <Amount
              key={currency}
              variant={at === 0 ? "display" : "figure"}
              currency={currency}
              value={sumOf(open, (account) => (account.currency === currency ? account.balance : 0))}
            />
          ))}
        </View>
      </Card>
      <Rows>
        {open.map((account) => (
          <AccountRow key={account.id} account={account} isChoice={open.length > 1} />
        ))}
        <Row
          icon="plus"
          tone="neutral"
          title={t("accounts.add")}
          onPress={() => router.navigate("/accounts/new")}
        />
      </Rows>
      <Rows>
        <Row
          icon={COUNT_ICONS.cash}
          title={t("accounts.count.title.cash")}
          meta={t("accounts.count.hint")}
          onPress={() => router.navigate("/accounts/close")}
        />
        {open.length > 1 && (
          <Row
            icon="swap-horizontal"
            title={t("accounts.transfer.title")}
            meta={t("accounts.transfer.hint")}
            onPress={() => router.navigate("/accounts/transfer")}
          />
        )}
        <Row
          icon="chart-bar"
          title={t("accounts.spending.title")}
          meta={t("accounts.spending.hint")}
          onPress={() => router.navigate("/accounts/spending")}
        />
      </Rows>
      {archived.length > 0 && (
        <Section title={t("common.archived")}>
          <Rows>
            {archived.map((account) => (
              <AccountRow key={account.id} account={account} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

function AccountRow({ account, isChoice }: { account: Account; isChoice?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { id, name, kind, currency, balance } = account;
  const pills: PillProps[] = [];
  if (account.isDefault && isChoice) pills.push({ label: t("common.default"), tone: "accent" });
  if (balance < 0) pills.push({ label: t("common.belowZero"), tone: "danger", icon: "alert-outline" });
  return (
    <Row
      icon={KIND_ICONS[kind]}
      tone={account.archived ? "neutral" : "accent"}
      title={name}
      pill={pills}
      value={<Amount value={balance} currency={currency} color={balance < 0 ? "danger" : "text"} />}
      onPress={() => router.navigate(`/accounts/${id}`)}
    />
  );
}
