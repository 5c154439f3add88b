import { useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { accountEntries } from "@/ledger/accounts/entries";
import { accountDetails, type AccountDetails } from "@/ledger/accounts/queries";
import { addMonths, type Period } from "@/ledger/dates/calendar";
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
import { useRunningPeriod } from "@/shared/form";
import { AccountMenu } from "./components/AccountMenu";
import { AccountOverview } from "./components/AccountOverview";
import { EntryButtons } from "./components/EntryButtons";
import { EntryRow } from "./components/EntryRow";
import { KIND_ICONS } from "./components/look";
import { useVoice } from "./hooks/useVoice";
import { searchLabels } from "./wording";

/** A keystroke reads this far back, however old the book is. Older entries are searched on request. */
const MONTHS_SEARCHED = 12;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useLedgerQuery(accountDetails, Number(id) || 0, { keepPrevious: false });
  return account.data ? (
    <Entries account={account.data} />
  ) : (
    <LoadingScreen title={t("common.account")} query={account} />
  );
}

function Entries({ account }: { account: AccountDetails }): ReactElement {
  const { t, format } = useVoice();
  const { today } = useBook();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [typed, setTyped] = useState("");
  const [searchesAll, setSearchesAll] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);

  const thisMonth = useRunningPeriod("thisMonth");
  const period = chosenPeriod ?? thisMonth;
  const to = period.to < today ? period.to : null;
  const text = useDeferredValue(typed.trim());
  const yearAgo = addMonths(to ?? today, -MONTHS_SEARCHED);
  const from = !searchesAll && (account.firstEntryOn ?? today) < yearAgo ? yearAgo : null;
  const search = text ? { text, from, labels: searchLabels(t), decimalSign: format.decimalSign } : null;
  const entries = useLedgerPages(accountEntries, { accountId: account.id, to, search });

  return (
    <Screen
      title={account.name}
      icon={KIND_ICONS[account.kind]}
      scroll={false}
      actions={[{ icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setMenuOpen(true) }]}
      toolbar={
        !!account.isUsed && (
          <SearchBar label={t("accounts.searchEntries")} value={typed} onChangeText={setTyped} />
        )
      }
      footer={!account.archived && !search && <EntryButtons accountId={account.id} />}
    >
      <PagedList
        query={entries}
        keyOf={({ id }) => id}
        headingOf={({ date }) => format.date(date)}
        renderRow={(entry) => <EntryRow entry={entry} />}
        header={
          (!search || to) && (
            <>
              {!search && <AccountOverview account={account} period={period} onPeriodChange={setPeriod} />}
              <Section
                title={to ? t("accounts.entriesUpTo", { date: format.date(to) }) : t("accounts.entries")}
              />
            </>
          )
        }
        empty={
          search ? (
            <EmptyState icon="magnify" title={t("common.noMatches")} />
          ) : (
            <EmptyState
              icon="cash-multiple"
              title={t("accounts.noEntries")}
              message={account.isUsed || account.archived ? undefined : t("accounts.noEntriesHint")}
            />
          )
        }
        footer={
          search?.from && (
            <Banner
              message={t("accounts.searchedSince", { date: format.date(search.from) })}
              action={{ label: t("accounts.searchOlder"), onPress: () => setSearchesAll(true) }}
            />
          )
        }
      />
      <AccountMenu account={account} visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </Screen>
  );
}
