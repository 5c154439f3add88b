import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { groupLists, ownLists, type ListSummary } from "@/ledger/prices/queries";
import { ContactSheet } from "@/shared/business/pickers";
import { ListSheet, useListSummary, useOwnPrices } from "@/shared/business/prices";
import { Button, PagedList, QueryView, Row, Rows, Screen, Section, Text } from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";

/** The lists of groups of customers, above the customers who have prices of their own. */
export function PriceListsScreen(): ReactElement {
  const { t } = useTranslation();
  const summaryOf = useListSummary();
  const openOwnPrices = useOwnPrices();
  const groups = useLedgerQuery(groupLists);
  const customers = useLedgerPages(ownLists, {});
  const [adding, setAdding] = useState<"group" | "customer" | null>(null);

  const rowOf = (list: ListSummary): ReactElement => (
    <Row
      key={list.id}
      icon={list.contactId ? "account-outline" : "account-group-outline"}
      title={list.name}
      meta={summaryOf(list)}
      onPress={() => router.navigate(`/prices/${list.id}`)}
    />
  );

  const header = (
    <>
      <Section title={t("prices.lists.groups")}>
        <QueryView query={groups}>
          {(lists) =>
            lists.length > 0 ? (
              <Rows>{lists.map(rowOf)}</Rows>
            ) : (
              <Text color="secondary">{t("prices.lists.noGroups")}</Text>
            )
          }
        </QueryView>
      </Section>
      <Section
        title={t("prices.lists.customers")}
        action={{ label: t("contacts.add.sale"), onPress: () => setAdding("customer") }}
      />
    </>
  );

  return (
    <Screen
      title={t("prices.lists.title")}
      icon="format-list-bulleted"
      scroll={false}
      footer={<Button icon="plus" label={t("prices.lists.new")} onPress={() => setAdding("group")} />}
    >
      <PagedList
        query={customers}
        keyOf={({ id }) => id}
        renderRow={rowOf}
        header={header}
        empty={<Text color="secondary">{t("prices.lists.noCustomers")}</Text>}
      />
      {adding === "group" && (
        <ListSheet onSaved={(id) => router.navigate(`/prices/${id}`)} onClose={() => setAdding(null)} />
      )}
      {adding === "customer" && (
        <ContactSheet
          visible
          side="sale"
          title={t("common.customer")}
          onPick={({ id }) => openOwnPrices(id)}
          onClose={() => setAdding(null)}
        />
      )}
    </Screen>
  );
}
