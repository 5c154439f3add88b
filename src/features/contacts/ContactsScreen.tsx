import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONTACT_SORTS, listContacts, type ContactSort } from "@/ledger/contacts/list";
import { SIDES, typeOf } from "@/ledger/contacts/model";
import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  PickerSheet,
  Screen,
  SearchBar,
  Segmented,
  SwitchRow,
} from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { useRouteSide } from "@/shared/business/debts";
import { useFreeLimit } from "@/shared/business/pickers";
import { space } from "@/shared/theme";
import { ContactRow } from "./components/ContactRow";
import { SideTotals } from "./components/SideTotals";

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const side = useRouteSide();
  const [text, setText] = useState("");
  const [sort, setSort] = useState<ContactSort>("name");
  const [sorting, setSorting] = useState(false);
  const [archived, setArchived] = useState(false);
  const contacts = useLedgerPages(listContacts, { side, sort, text, archived });
  const ifRoom = useFreeLimit("contacts");
  const add = {
    label: t(`contacts.add.${side}`),
    onPress: () => ifRoom(() => router.navigate(`/contacts/new?type=${typeOf(side)}`)),
  };
  const searching = text.trim() !== "";

  return (
    <Screen
      title={t("shell.tabs.contacts")}
      icon="account-group-outline"
      scroll={false}
      toolbar={
        <View style={styles.toolbar}>
          <Segmented
            label={t("common.type")}
            options={SIDES.map((value) => ({ value, label: t(`contacts.sides.${value}`) }))}
            value={side}
            onChange={(value) => router.setParams({ side: value })}
          />
          <SearchBar
            value={text}
            onChangeText={setText}
            label={t("contacts.searchHint")}
            action={
              <Button
                compact
                variant="plain"
                label={t("contacts.sortShort")}
                accessibilityLabel={t("form.labelled", {
                  label: t("contacts.sort"),
                  value: t(`contacts.sorts.${sort}`),
                })}
                onPress={() => setSorting(true)}
              />
            }
          />
        </View>
      }
      // While searching, the matches need what room the keyboard leaves.
      footer={(!searching || contacts.data?.length === 0) && <Button icon="plus" {...add} />}
    >
      <PagedList
        query={contacts}
        keyOf={({ id }) => id}
        renderRow={(contact) => <ContactRow contact={contact} side={side} />}
        header={
          archived ? (
            <Banner
              message={t("contacts.showingArchived")}
              action={{ label: t("contacts.showOthers"), onPress: () => setArchived(false) }}
            />
          ) : (
            !searching && <SideTotals side={side} />
          )
        }
        empty={
          searching || archived ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t(searching ? "common.noMatches" : "contacts.noArchived")}
            />
          ) : (
            <EmptyState
              icon="account-plus-outline"
              title={t(`contacts.empty.${side}`)}
              message={t("contacts.emptyHint")}
              action={{
                label: t("products.import"),
                onPress: () => router.navigate(`/import?target=${side}`),
              }}
            />
          )
        }
      />
      <PickerSheet
        visible={sorting}
        onClose={() => setSorting(false)}
        title={t("contacts.sort")}
        options={CONTACT_SORTS.map((value) => ({ value, label: t(`contacts.sorts.${value}`) }))}
        value={sort}
        onSelect={setSort}
        footer={
          <SwitchRow
            icon="archive-outline"
            title={t("common.archived")}
            checked={archived}
            onChange={(isOn) => {
              setArchived(isOn);
              setSorting(false);
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ toolbar: { gap: space.sm, marginTop: -space.xs } });
