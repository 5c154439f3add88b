import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { accountPayments } from "@/ledger/accounts/payments";
import { accountFlow } from "@/ledger/accounts/period";
import { addMonths } from "@/ledger/dates/calendar";
import {
  Banner,
  EmptyState,
  LoadingScreen,
  PagedList,
  Screen,
  SearchBar,
  Section,
} from "@/shared/components";
import { useBook, useLedgerPages, useLedgerQuery } from "@/shared/data";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { AccountMenu } from "./components/AccountMenu";
import { AccountOverview, BalanceHero } from "./components/AccountOverview";
import { KIND_ICONS } from "./components/look";
import { MoneyButtons } from "./components/MoneyButtons";
import { PaymentRow } from "./components/PaymentRow";
import { useVoice } from "./hooks/useVoice";
import { searchLabels } from "./wording";

/** A keystroke reads this far back, however old the book is. Older payments are searched on request. */
const MONTHS_SEARCHED = 12;

export function AccountScreen(): ReactElement {
  const accountId = Number(useLocalSearchParams<{ id: string }>().id) || 0;
  return <Account key={accountId} accountId={accountId} />;
}

function Account({ accountId }: { accountId: number }): ReactElement {
  const { t, format } = useVoice();
  const { today } = useBook();
  const [period, setPeriod] = usePeriod("thisMonth");
  // Null while the search is closed.
  const [typed, setTyped] = useState<string | null>(null);
  const [searchesAll, setSearchesAll] = useState(false);
  // Null until it is first opened. It then stays mounted, since its saves outlast its sheet.
  const [menuOpen, setMenuOpen] = useState<boolean | null>(null);

  const to = period.to < today ? period.to : null;
  const text = typed?.trim();
  const from = searchesAll ? null : addMonths(to ?? today, -MONTHS_SEARCHED);
  const search = text ? { text, from, labels: searchLabels(t), decimalSign: format.decimalSign } : null;
  // Reads are answered in turn, so the rows are there when the page is first drawn.
  const payments = useLedgerPages(accountPayments, { accountId, to, search });
  const flow = useLedgerQuery(accountFlow, { accountId, ...period });
  if (!flow.data) return <LoadingScreen title={t("common.account")} query={flow} />;

  const { account } = flow.data;
  const searching = typed !== null;
  return (
    <Screen
      title={account.name}
      icon={KIND_ICONS[account.kind]}
      scroll={false}
      back={searching ? () => setTyped(null) : undefined}
      actions={[
        ...(account.isUsed && !searching
          ? [{ icon: "magnify" as const, label: t("common.search"), onPress: () => setTyped("") }]
          : []),
        { icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setMenuOpen(true) },
      ]}
      hero={!searching && <BalanceHero account={account} />}
      toolbar={
        searching && (
          <SearchBar autoFocus label={t("accounts.searchPayments")} value={typed} onChangeText={setTyped} />
        )
      }
      footer={!account.archived && !searching && <MoneyButtons accountId={accountId} />}
    >
      <PagedList
        query={payments}
        keyOf={({ id }) => id}
        headingOf={({ date }) => format.date(date)}
        renderRow={(payment) => <PaymentRow payment={payment} />}
        header={
          (!searching || to) && (
            <>
              {!searching && <AccountOverview flow={flow.data} period={period} onPeriodChange={setPeriod} />}
              {to && <Section title={t("accounts.paymentsUpTo", { date: format.date(to) })} />}
            </>
          )
        }
        empty={
          search ? (
            <EmptyState icon="magnify" title={t("common.noMatches")} />
          ) : (
            <EmptyState
              icon="cash-multiple"
              title={t("accounts.noPayments")}
              message={account.isUsed || account.archived ? undefined : t("accounts.noPaymentsHint")}
            />
          )
        }
        footer={
          search?.from &&
          (account.firstPaymentOn ?? today) < search.from && (
            <Banner
              message={t("accounts.searchedSince", { date: format.date(search.from) })}
              action={{ label: t("accounts.searchOlder"), onPress: () => setSearchesAll(true) }}
            />
          )
        }
      />
      {menuOpen !== null && (
        <AccountMenu account={account} visible={menuOpen} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}
