import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { contactHistory } from "@/ledger/debts/history";
import { standingOf } from "@/ledger/debts/standing";
import { HistoryEntryRow } from "@/shared/business/debts";
import { FollowUpSection } from "@/shared/business/reminders";
import {
  Banner,
  Button,
  EmptyState,
  Inline,
  PagedList,
  QueryView,
  Screen,
  Section,
} from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { BalanceCard } from "./components/BalanceCard";
import { BalanceChart } from "./components/BalanceChart";
import { ContactDetails } from "./components/ContactDetails";
import { ContactMenu } from "./components/ContactMenu";
import { FirstOpenItems } from "./components/OpenItems";
import { QuickActions } from "./components/QuickActions";
import { WithContact } from "./components/WithContact";
import { useEntryMenu } from "./hooks/useEntryMenu";

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithContact title={t("common.contact")}>
      {(contact, side) => <ContactSide contact={contact} side={side} />}
    </WithContact>
  );
}

function ContactSide({ contact, side }: { contact: ContactProfile; side: Side }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, phone, archived } = contact;
  const of = { contactId: id, side };
  const standing = useLedgerQuery(standingOf, of);
  const history = useLedgerPages(contactHistory, of);
  const entryMenu = useEntryMenu();
  const [menuOpen, setMenuOpen] = useState(false);
  const hasHistory = !!history.data?.length;
  const query = `contactId=${id}&side=${side}`;

  return (
    <Screen
      title={name}
      subtitle={phone ? format.code(phone) : undefined}
      scroll={false}
      actions={[{ icon: "dots-vertical", label: t("common.moreActions"), onPress: () => setMenuOpen(true) }]}
      footer={
        <Inline>
          {!archived && (
            <Button
              variant="secondary"
              label={t(side === "sale" ? "contacts.newSale" : "contacts.newPurchase")}
              onPress={() =>
                router.navigate(
                  side === "sale"
                    ? `/sale?contactId=${id}`
                    : `/documents/new?type=invoice&side=purchase&contactId=${id}`,
                )
              }
            />
          )}
          <Button label={t(`payments.settle.${side}`)} onPress={() => router.navigate(`/collect?${query}`)} />
        </Inline>
      }
    >
      <PagedList
        query={history}
        keyOf={(line) => line.id}
        renderRow={(line) => <HistoryEntryRow line={line} onActions={entryMenu.open} />}
        header={
          <>
            {archived === 1 && <Banner message={t("contacts.archivedNote")} />}
            <QueryView query={standing}>
              {(figures) => (
                <>
                  <BalanceCard contact={contact} side={side} standing={figures} />
                  <QuickActions contact={contact} side={side} />
                  {figures.openCount > 0 && (
                    <FirstOpenItems of={of} count={figures.openCount} onActions={entryMenu.open} />
                  )}
                </>
              )}
            </QueryView>
            {side === "sale" && <FollowUpSection contact={contact} />}
            {hasHistory && <BalanceChart of={of} currency={contact.currency} />}
            <ContactDetails contact={contact} />
            <Section title={t("contacts.transactions")} />
          </>
        }
        empty={
          <EmptyState
            icon="book-open-outline"
            title={t("contacts.noTransactions")}
            message={t("contacts.noTransactionsHint")}
            action={{
              label: t("contacts.opening.add"),
              onPress: () => router.navigate(`/contacts/${id}/opening?side=${side}`),
            }}
          />
        }
      />
      <ContactMenu contact={contact} side={side} visible={menuOpen} onClose={() => setMenuOpen(false)} />
      {entryMenu.sheet}
    </Screen>
  );
}
